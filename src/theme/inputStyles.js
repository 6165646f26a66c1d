import {StyleSheet} from 'react-native';
import {radius, sizes, spacing} from './metrics';
import {typography} from './typography';

export const inputStyles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.small,
    minHeight: sizes.input,
    paddingHorizontal: spacing.gap,
  },
  // No lineHeight: on iOS it shifts the text of a single-line TextInput.
  text: {
    alignSelf: 'stretch',
    flex: 1,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    includeFontPadding: false,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    padding: 0,
  },
});
