import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import IconButton from '~components/Common/IconButton';
import Header from '~components/Navigation/Header';
import CartButton from '~containers/CartButton';

/**
 * The header of a tab's root (`isTabRoot`: Branches and the cart) or of a
 * pushed screen (Back and the cart). `actions` go before the cart button.
 */
const ScreenHeader = ({
  isTabRoot = false,
  hasCartButton = true,
  actions,
  ...props
}) => {
  const navigation = useNavigation();
  return (
    <Header
      onBack={isTabRoot ? undefined : () => navigation.goBack()}
      actions={
        <>
          {actions}
          {isTabRoot && (
            <IconButton
              label="Branches"
              icon={MapPin}
              variant="header"
              onPress={() => navigation.navigate('Branches')}
            />
          )}
          {hasCartButton && <CartButton />}
        </>
      }
      {...props}
    />
  );
};

export default ScreenHeader;
