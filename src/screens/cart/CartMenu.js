import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import ActionSheet from '~components/Common/ActionSheet';
import IconButton from '~components/Common/IconButton';
import {useCartActions} from '~hooks/useCart';
import useDialog from '~hooks/useDialog';

const CartMenu = () => {
  const navigation = useNavigation();
  const {getCart, emptyCart} = useCartActions();
  const {showConfirmation} = useDialog();
  const [isOpen, setIsOpen] = useState(false);

  const saveAsList = () => {
    const {lines, form} = getCart();
    navigation.navigate('SaveToList', {lines, suggestedName: form.poRef});
  };

  const confirmEmptying = async () => {
    const isConfirmed = await showConfirmation({
      title: 'Empty this order?',
      message: 'Every line will be removed.',
      confirmLabel: 'Empty order',
      isDestructive: true,
    });
    if (isConfirmed) {
      emptyCart();
    }
  };

  return (
    <>
      <IconButton
        label="More actions"
        icon={Ellipsis}
        variant="header"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title="Current order"
        actions={[
          {label: 'Save as a list', icon: ListPlus, onPress: saveAsList},
          {
            label: 'Empty this order',
            icon: Trash2,
            isDestructive: true,
            onPress: confirmEmptying,
          },
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default CartMenu;
