import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useState} from 'react';
import IconButton from '~components/Common/IconButton';
import ListGate from '~containers/layouts/ListGate';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ProductResults from '~containers/ProductResults';
import ProductSearchField from '~containers/ProductSearchField';
import useAddToList from '~hooks/useAddToList';
import useListActions from '~hooks/useListActions';
import {useListName} from '~hooks/useLists';
import useToast from '~hooks/useToast';
import ListTotalBar from './ListTotalBar';

const AddProductsScreen = ({navigation, route}) => {
  const {listId, search: initialSearch = ''} = route.params;
  const name = useListName(listId);
  const addToList = useAddToList();
  const {getQuantity} = useListActions();
  const {showToast} = useToast();
  const [search, setSearch] = useState(initialSearch);

  const addProduct = product => {
    const {accepted, undo} = addToList(listId, [{product, qty: 1}]);
    if (accepted.length > 0) {
      showToast({
        message: `On the list: ${getQuantity(listId, product.id)} × ${product.name}`,
        actionLabel: 'Undo',
        onAction: undo,
      });
    }
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Add products"
          subtitle={name && `To “${name}”`}
          hasCartButton={false}>
          <ProductSearchField
            initialSearch={initialSearch}
            onSearch={setSearch}
            accessory={
              <IconButton
                label="Scan items"
                icon={ScanBarcode}
                onPress={() => navigation.replace('ScanToList', {listId})}
              />
            }
          />
        </ScreenHeader>
      }
      footer={
        name && (
          <ListTotalBar
            listId={listId}
            action={{
              label: 'Done',
              variant: 'primary',
              onPress: () => navigation.goBack(),
            }}
          />
        )
      }>
      <ListGate listId={listId}>
        <ProductResults
          search={search}
          destinationName="list"
          onAdd={addProduct}
        />
      </ListGate>
    </ScreenLayout>
  );
};

export default AddProductsScreen;
