import {StyleSheet, View} from 'react-native';
import SegmentedControl from '~components/Common/SegmentedControl';
import TextField from '~components/Common/TextField';
import {spacing} from '~theme/metrics';
import CollectionBranchField from './CollectionBranchField';
import DeliveryFields from './DeliveryFields';

const FULFILMENT_OPTIONS = [
  {value: 'delivery', label: 'Delivery'},
  {value: 'collection', label: 'Collection'},
];

/**
 * Delivery or collection, the PO reference and notes. `form` has the shape of
 * EMPTY_FULFILMENT, `lines` are `{productId, qty}`, and `onChange` gets the
 * changed fields.
 */
const FulfilmentForm = ({form, errors, lines, disabled = false, onChange}) => {
  const getFieldProps = name => ({
    value: form[name],
    error: errors[name],
    readOnly: disabled,
    onChangeText: text => onChange({[name]: text}),
  });

  return (
    <View style={styles.form}>
      <SegmentedControl
        label="Delivery or collection"
        options={FULFILMENT_OPTIONS}
        value={form.fulfilment}
        disabled={disabled}
        onChange={fulfilment => onChange({fulfilment})}
      />
      {form.fulfilment === 'collection' ? (
        <CollectionBranchField
          storeId={form.storeId}
          lines={lines}
          error={errors.storeId}
          disabled={disabled}
          onChange={storeId => onChange({storeId})}
        />
      ) : (
        <DeliveryFields
          form={form}
          disabled={disabled}
          getFieldProps={getFieldProps}
          onChange={onChange}
        />
      )}
      <TextField
        label="Your PO reference"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        {...getFieldProps('poRef')}
      />
      <TextField
        label="Notes for the branch"
        placeholder="Optional"
        multiline
        {...getFieldProps('notes')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  form: {gap: spacing.gap},
});

export default FulfilmentForm;
