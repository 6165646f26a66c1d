import {StyleSheet, View} from 'react-native';
import useColors from '~hooks/useColors';
import {radius, spacing} from '~theme/metrics';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';
import Text from './Text';
import Touchable from './Touchable';

/** `options` are `{value, label}`; `label` is the group's accessible name. */
const SegmentedControl = ({label, options, value, onChange, disabled}) => {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.surfaceMuted}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            // VoiceOver does not read the name of the group.
            accessibilityHint={label}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            {isSelected && (
              <View
                style={[
                  styles.thumb,
                  {
                    backgroundColor: colors.surfaceRaised,
                    borderColor: colors.border,
                  },
                ]}
              />
            )}
            <Text
              variant="rowTitle"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {borderRadius: radius.control, flexDirection: 'row'},
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.small,
  },
  thumb: {
    borderRadius: radius.control - 2,
    borderWidth: 1,
    bottom: 3,
    left: 3,
    position: 'absolute',
    right: 3,
    top: 3,
  },
});

export default SegmentedControl;
