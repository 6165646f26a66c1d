import {Text as NativeText} from 'react-native';
import useColors from '~hooks/useColors';
import {
  fonts,
  MAX_CHROME_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
} from '~theme/typography';

const LARGE_VARIANTS = ['result', 'tabTitle'];

/** `variant` is a key of `typography`, `weight` of `fonts`, `color` of the palette. */
const Text = ({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}) => {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant)
          ? MAX_CHROME_FONT_SCALE
          : MAX_FONT_SCALE
      }
      style={[
        typography[variant],
        {color: colors[color]},
        weight && {fontFamily: fonts[weight]},
        align && {textAlign: align},
        style,
      ]}
      {...props}
    />
  );
};

export default Text;
