import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {MAX_QUANTITY, MIN_QUANTITY, parseQuantity} from '~domain/quantity';
import useColors from '~hooks/useColors';
import useFieldReveal from '~hooks/useFieldReveal';
import {inputStyles} from '~theme/inputStyles';
import {radius, sizes} from '~theme/metrics';
import {fonts} from '~theme/typography';
import FieldMessage from './FieldMessage';
import IconButton from './IconButton';

// Four digits fit the 48-point input up to this scale.
const MAX_INPUT_FONT_SCALE = 1.2;

/**
 * A whole number that is stepped or typed. `itemName` completes the accessible
 * names.
 *
 * Valid text is reported at once, so a tap on the main action with the keyboard
 * open uses it. Invalid text shows an error and restores the initial value.
 */
const QuantityStepper = ({value, onChange, itemName, disabled = false}) => {
  const colors = useColors();
  const {fieldRef, reportFocus, reportBlur} = useFieldReveal();
  const [draft, setDraft] = useState(null);
  const isInvalid = Boolean(draft?.text) && !parseQuantity(draft.text);
  const nameSuffix = itemName ? ` of ${itemName}` : '';

  const handleChangeText = text => {
    const initialValue = draft?.initialValue ?? value;
    const nextValue = parseQuantity(text) ?? initialValue;
    setDraft({text, initialValue});
    if (nextValue !== value) {
      onChange(nextValue);
    }
  };

  const handleBlur = () => {
    setDraft(null);
    reportBlur();
  };

  const stepBy = difference => {
    setDraft(null);
    onChange(value + difference);
  };

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <View
        style={[
          styles.stepper,
          {
            backgroundColor: colors.surface,
            borderColor: isInvalid ? colors.error : colors.border,
          },
        ]}>
        <IconButton
          label={`Decrease quantity${nameSuffix}`}
          icon={Minus}
          disabled={disabled || value <= MIN_QUANTITY}
          onPress={() => stepBy(-1)}
        />
        <TextInput
          aria-label={`Quantity${nameSuffix}`}
          inputMode="numeric"
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          readOnly={disabled}
          returnKeyType="done"
          selectTextOnFocus
          value={draft?.text ?? String(value)}
          onChangeText={handleChangeText}
          onFocus={reportFocus}
          onBlur={handleBlur}
          style={[inputStyles.text, styles.input, {color: colors.text}]}
        />
        <IconButton
          label={`Increase quantity${nameSuffix}`}
          icon={Plus}
          disabled={disabled || value >= MAX_QUANTITY}
          onPress={() => stepBy(1)}
        />
      </View>
      <FieldMessage
        error={isInvalid ? `Enter ${MIN_QUANTITY} to ${MAX_QUANTITY}` : null}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {width: sizes.touchTarget * 2 + sizes.input + 2},
  stepper: {
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
  },
  input: {fontFamily: fonts.semibold, fontSize: 15, textAlign: 'center'},
});

export default QuantityStepper;
