import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import useColors from '~hooks/useColors';
import useFieldReveal from '~hooks/useFieldReveal';
import {inputStyles} from '~theme/inputStyles';
import {spacing} from '~theme/metrics';
import {MAX_FONT_SCALE} from '~theme/typography';
import LabelledField from './LabelledField';
import Text from './Text';

/**
 * `suffix` is a unit or an element. `isMuted` marks a derived value.
 * Remaining props go to the TextInput.
 */
const TextField = ({
  label,
  error,
  hint,
  suffix,
  isMuted = false,
  multiline = false,
  style,
  onFocus,
  onBlur,
  ...props
}) => {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const {fieldRef, reportFocus, reportBlur} = useFieldReveal(error);
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;

  const handleFocus = event => {
    setIsFocused(true);
    reportFocus();
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    reportBlur();
    onBlur?.(event);
  };

  return (
    <LabelledField
      ref={fieldRef}
      label={label}
      error={error}
      hint={hint}
      style={style}>
      <View
        style={[
          inputStyles.box,
          isFocused && styles.focused,
          {
            backgroundColor:
              isMuted || props.readOnly ? colors.surfaceMuted : colors.surface,
            borderColor: error ? colors.error : validBorderColor,
          },
        ]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline={multiline}
          placeholderTextColor={colors.textSecondary}
          // On iOS "done" adds the toolbar that dismisses a number pad.
          returnKeyType={multiline ? 'default' : 'done'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            inputStyles.text,
            multiline && styles.multiline,
            {color: colors.text},
          ]}
          {...props}
        />
        {typeof suffix === 'string' ? (
          <Text color="textSecondary">{suffix}</Text>
        ) : (
          suffix
        )}
      </View>
    </LabelledField>
  );
};

const styles = StyleSheet.create({
  focused: {borderWidth: 2, paddingHorizontal: spacing.gap - 1},
  multiline: {
    maxHeight: 132,
    minHeight: 76,
    paddingVertical: spacing.gap,
    textAlignVertical: 'top',
  },
});

export default TextField;
