import {useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Card from '~components/Common/Card';
import FieldScrollView from '~components/Common/FieldScrollView';
import FieldRevealContext from '~context/FieldRevealContext';
import useAnnouncement from '~hooks/useAnnouncement';
import useColors from '~hooks/useColors';
import {spacing} from '~theme/metrics';

// The least height for the inputs and the result's margins with details pinned.
const MIN_REMAINING_HEIGHT = 340;

const useHeight = initialHeight => {
  const [height, setHeight] = useState(initialHeight);
  const handleLayout = ({nativeEvent: {layout}}) =>
    // Pixel snapping varies a height with position, which must not move the view.
    setHeight(previous =>
      Math.abs(layout.height - previous) > 1 ? layout.height : previous,
    );
  return [height, handleLayout];
};

/** Typing can resize what lies above the focused field, so it is revealed again. */
const Inputs = ({children}) => {
  const {revealFocusedField} = useContext(FieldRevealContext);
  return (
    <View style={styles.inputs} onLayout={revealFocusedField}>
      {children}
    </View>
  );
};

/**
 * Pins a result above scrolling inputs. When the keyboard, a small screen or
 * large text leaves little room, only `headline` is pinned and `details` scroll.
 * `tone` colours the border, and `announcement` is read out when it changes.
 */
const CalculatorBody = ({headline, details, tone, announcement, children}) => {
  const colors = useColors();
  const [bodyHeight, handleBodyLayout] = useHeight(Infinity);
  const [headlineHeight, handleHeadlineLayout] = useHeight(0);
  const [detailsHeight, handleDetailsLayout] = useHeight(0);
  const isCompact =
    bodyHeight - headlineHeight - detailsHeight < MIN_REMAINING_HEIGHT;
  useAnnouncement(announcement);

  // It has the same width in both positions, so moving it cannot flip isCompact.
  const detailsView = (
    <View style={styles.details} onLayout={handleDetailsLayout}>
      {details}
    </View>
  );

  return (
    <View style={styles.body} onLayout={handleBodyLayout}>
      <Card
        role="region"
        aria-label="Result"
        style={[
          styles.result,
          isCompact && styles.compactResult,
          tone && {borderColor: colors[tone]},
        ]}>
        <View onLayout={handleHeadlineLayout}>{headline}</View>
        {!isCompact && detailsView}
      </Card>
      <FieldScrollView>
        <Inputs>
          {isCompact && <Card>{detailsView}</Card>}
          {children}
        </Inputs>
      </FieldScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  body: {flex: 1},
  result: {
    marginBottom: spacing.tight,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.gutter,
  },
  compactResult: {marginTop: spacing.small, paddingVertical: spacing.tight},
  details: {gap: spacing.small},
  inputs: {
    gap: spacing.gap,
    padding: spacing.gutter,
    paddingTop: spacing.small,
  },
});

export default CalculatorBody;
