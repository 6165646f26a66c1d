import {Platform, StyleSheet} from 'react-native';
import {OtpInput} from 'react-native-otp-entry';
import LabelledField from '~components/Common/LabelledField';
import {SIGN_IN_CODE_LENGTH} from '~domain/signIn';
import useColors from '~hooks/useColors';
import useFieldReveal from '~hooks/useFieldReveal';
import {radius, spacing} from '~theme/metrics';
import {MAX_CHROME_FONT_SCALE, typography} from '~theme/typography';

const LABEL = '6-digit code';

const CodeInput = ({ref, error, onChangeText, onFilled}) => {
  const colors = useColors();
  const {fieldRef, reportFocus, reportBlur} = useFieldReveal(error);
  return (
    <LabelledField ref={fieldRef} label={LABEL} error={error}>
      <OtpInput
        ref={ref}
        type="numeric"
        numberOfDigits={SIGN_IN_CODE_LENGTH}
        focusColor={colors.primary}
        onTextChange={onChangeText}
        onFilled={onFilled}
        onFocus={reportFocus}
        onBlur={reportBlur}
        textInputProps={{
          'aria-label': LABEL,
          returnKeyType: 'done',
          style: styles.input,
        }}
        textProps={{maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE}}
        theme={{
          containerStyle: styles.row,
          pinCodeContainerStyle: {
            ...styles.cell,
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : colors.inputBorder,
          },
          pinCodeTextStyle: {...typography.tabTitle, color: colors.text},
        }}
      />
    </LabelledField>
  );
};

const styles = StyleSheet.create({
  // TalkBack skips a view with the library's opacity of 0.
  input: Platform.select({android: {opacity: 0.02}, default: {}}),
  row: {gap: spacing.tight},
  cell: {borderRadius: radius.control, flex: 1, height: 58, maxWidth: 52},
});

export default CodeInput;
