import {View} from 'react-native';
import ChoiceRow from './ChoiceRow';
import Sheet from './Sheet';

/** `options` are `{value, label, description?}`. Choosing one closes the sheet. */
const ChoiceSheet = ({
  isOpen,
  title,
  header,
  options,
  value,
  onChange,
  onClose,
}) => (
  <Sheet isOpen={isOpen} title={title} header={header} onClose={onClose}>
    <View role="radiogroup" aria-label={title}>
      {options.map(option => (
        <ChoiceRow
          key={option.value}
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  </Sheet>
);

export default ChoiceSheet;
