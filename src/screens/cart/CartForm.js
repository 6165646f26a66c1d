import {useMemo} from 'react';
import FulfilmentForm from '~containers/FulfilmentForm';
import {omitEditedErrors} from '~domain/fulfilment';
import {useCartActions, useCartSelector} from '~hooks/useCart';
import useSettledCartLines from '~hooks/useSettledCartLines';

const CartForm = ({errors, setErrors, isLocked}) => {
  const form = useCartSelector(cart => cart.form);
  const cartLines = useSettledCartLines();
  const {changeForm} = useCartActions();

  const lines = useMemo(
    () => cartLines.map(({product, qty}) => ({productId: product.id, qty})),
    [cartLines],
  );

  const handleChange = changes => {
    changeForm(changes);
    if (Object.keys(changes).some(name => errors[name])) {
      setErrors(omitEditedErrors(errors, changes));
    }
  };

  return (
    <FulfilmentForm
      form={form}
      errors={errors}
      lines={lines}
      disabled={isLocked}
      onChange={handleChange}
    />
  );
};

export default CartForm;
