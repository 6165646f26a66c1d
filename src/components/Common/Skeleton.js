import {StyleSheet, View} from 'react-native';
import useColors from '~hooks/useColors';
import {radius, spacing} from '~theme/metrics';
import Card from './Card';

/** One grey block of a loading layout. */
export const SkeletonBlock = ({width = '100%', height = 14}) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.block,
        {backgroundColor: colors.surfaceMuted, width, height},
      ]}
    />
  );
};

/** The loading state of a screen of cards, each with `lineCount` text lines. */
const Skeleton = ({cardCount = 6, lineCount = 3, hasImage = false}) => (
  <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
    {Array.from({length: cardCount}, (_card, cardIndex) => (
      <Card key={cardIndex} style={styles.card}>
        {hasImage && <SkeletonBlock width={68} height={68} />}
        <View style={styles.lines}>
          {Array.from({length: lineCount}, (_line, lineIndex) => (
            <SkeletonBlock
              key={lineIndex}
              width={`${85 - (lineIndex % 3) * 25}%`}
            />
          ))}
        </View>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: spacing.gap,
    overflow: 'hidden',
    padding: spacing.gutter,
  },
  card: {alignItems: 'center', flexDirection: 'row', gap: spacing.gap},
  lines: {flex: 1, gap: spacing.gap},
  block: {borderRadius: radius.control},
});

export default Skeleton;
