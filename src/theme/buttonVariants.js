/** Palette keys of each button variant. */
const buttonVariants = {
  accent: {foreground: 'onAccent', fill: 'accent'},
  primary: {foreground: 'onPrimary', fill: 'primary'},
  outline: {foreground: 'text', fill: 'surface', outline: 'border'},
  danger: {foreground: 'error', fill: 'errorFill'},
  plain: {foreground: 'primary'},
  subtle: {foreground: 'textSecondary'},
  header: {foreground: 'onHeader', outline: 'headerOutline'},
  headerPlain: {foreground: 'onHeader'},
};

/** Returns the foreground key and the container style of a button. */
export const getButtonAppearance = (colors, variant, isDisabled) => {
  const {foreground, fill, outline} = buttonVariants[variant];
  return {
    foreground: isDisabled ? 'textSecondary' : foreground,
    containerStyle: {
      backgroundColor: colors[isDisabled && fill ? 'surfaceMuted' : fill],
      borderColor: colors[outline],
      borderWidth: outline ? 1 : 0,
    },
  };
};
