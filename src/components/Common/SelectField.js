import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import useColors from '~hooks/useColors';
import useFieldReveal from '~hooks/useFieldReveal';
import {inputStyles} from '~theme/inputStyles';
import {spacing} from '~theme/metrics';
import ChoiceSheet from './ChoiceSheet';
import Icon from './Icon';
import LabelledField from './LabelledField';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A field whose `options`, `{value, label, description?}`, open in a sheet.
 * `valueLabel` replaces the selected option's label in the closed field.
 */
const SelectField = ({
  label,
  options,
  value,
  onChange,
  valueLabel,
  sheetHeader,
  error,
  hint,
}) => {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const {fieldRef} = useFieldReveal(error);
  const selectedOption = options.find(option => option.value === value);
  const displayText = valueLabel ?? selectedOption?.label ?? 'Choose';

  return (
    <LabelledField ref={fieldRef} label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}, ${displayText}`}
        onPress={() => setIsOpen(true)}
        style={[
          inputStyles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : colors.inputBorder,
          },
        ]}>
        <Text
          variant="input"
          color={valueLabel || selectedOption ? 'text' : 'textSecondary'}
          style={styles.value}>
          {displayText}
        </Text>
        <Icon glyph={ChevronDown} color="textSecondary" />
      </Touchable>
      <ChoiceSheet
        isOpen={isOpen}
        title={label}
        header={sheetHeader}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </LabelledField>
  );
};

const styles = StyleSheet.create({
  value: {flex: 1, paddingVertical: spacing.small},
});

export default SelectField;
