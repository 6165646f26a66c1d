import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Text from '~components/Common/Text';
import useColors from '~hooks/useColors';
import {CAMERA_OVERLAY_COLOR} from '~theme/cameraColors';
import {radius, spacing} from '~theme/metrics';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';

/** The aiming frame over the camera picture. It shrinks to the space left. */
const Viewfinder = ({isBusy}) => {
  const colors = useColors();
  return (
    <View style={styles.area}>
      <View style={[styles.frame, {borderColor: colors.accent}]} />
      <View style={styles.hint}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.onHeader} />}
        <Text color="onHeader" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {isBusy ? 'Looking it up…' : 'Point at a barcode'}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  area: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.small,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  frame: {
    borderRadius: radius.header,
    borderWidth: 3,
    flexShrink: 1,
    height: 170,
    marginTop: spacing.small,
    maxWidth: 340,
    width: '75%',
  },
  hint: {
    alignItems: 'center',
    backgroundColor: CAMERA_OVERLAY_COLOR,
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tight,
  },
});

export default Viewfinder;
