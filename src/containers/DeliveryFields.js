import History from 'lucide-react-native/icons/history';
import {useState} from 'react';
import Button from '~components/Common/Button';
import ChoiceSheet from '~components/Common/ChoiceSheet';
import TextField from '~components/Common/TextField';
import {useDeliveryAddresses} from '~hooks/useOrders';

const DeliveryFields = ({form, disabled, getFieldProps, onChange}) => {
  const addresses = useDeliveryAddresses();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      {addresses.length > 0 && (
        <Button
          label="Use an earlier address"
          icon={History}
          variant="outline"
          disabled={disabled}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <TextField
        label="Site address"
        autoCapitalize="words"
        autoComplete="street-address"
        multiline
        {...getFieldProps('address')}
      />
      <TextField
        label="Postcode"
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
        {...getFieldProps('postcode')}
      />
      <TextField
        label="Site contact phone"
        autoComplete="tel"
        inputMode="tel"
        {...getFieldProps('contactPhone')}
      />
      <ChoiceSheet
        isOpen={isChoosing}
        title="Earlier addresses"
        options={addresses.map(({address, postcode, contactPhone}, index) => ({
          value: index,
          label: address.split('\n').join(', '),
          description: `${postcode} · ${contactPhone}`,
        }))}
        value={addresses.findIndex(({address}) => address === form.address)}
        onChange={index => onChange(addresses[index])}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
};

export default DeliveryFields;
