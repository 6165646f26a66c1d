import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {StyleSheet, View} from 'react-native';
import Button from '~components/Common/Button';
import EmptyView from '~components/Common/EmptyView';
import ListGate from '~containers/layouts/ListGate';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import useAddToOrder from '~hooks/useAddToOrder';
import useDialog from '~hooks/useDialog';
import useListActions from '~hooks/useListActions';
import {useListName, useListProductIds, useOpenList} from '~hooks/useLists';
import {spacing} from '~theme/metrics';
import formatCount from '~utils/formatCount';
import ListLines from './ListLines';
import ListMenu from './ListMenu';
import ListNotices from './ListNotices';
import ListTotalBar from './ListTotalBar';

const ListScreen = ({navigation, route}) => {
  const {listId} = route.params;
  const name = useListName(listId);
  const productIds = useListProductIds(listId);
  const {getProductLines} = useListActions();
  const {showMessage} = useDialog();
  const addToOrder = useAddToOrder();
  useOpenList(listId);

  const addAllToOrder = () => {
    const {productLines, missingCount} = getProductLines(listId);
    if (
      productLines.length > 0 &&
      addToOrder(productLines, {hasToast: false}).length > 0
    ) {
      navigation.navigate('Cart');
    }
    if (missingCount > 0) {
      showMessage({
        title: `${formatCount(missingCount, 'line')} left out`,
        message:
          'Lines marked “Waiting for product details” need a connection before they can be ordered.',
      });
    }
  };

  const searchAction = {
    label: 'Add products',
    icon: Plus,
    onPress: () => navigation.navigate('AddProducts', {listId}),
  };
  const scanAction = {
    label: 'Scan items',
    icon: ScanBarcode,
    onPress: () => navigation.navigate('ScanToList', {listId}),
  };
  const addActions = [searchAction, scanAction];

  // The notices scroll away, to leave room above the keyboard on a small phone.
  const linesHeader = (
    <View style={styles.linesHeader}>
      <ListNotices />
      <View style={styles.addActions}>
        {addActions.map(action => (
          <Button
            key={action.label}
            variant="outline"
            isCompact
            style={styles.addAction}
            {...action}
          />
        ))}
      </View>
    </View>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={name ?? 'List'}
          actions={
            name && (
              <ListMenu listId={listId} name={name} addActions={addActions} />
            )
          }
        />
      }
      footer={
        productIds.length > 0 && (
          <ListTotalBar
            listId={listId}
            action={{label: 'Add all to order', onPress: addAllToOrder}}
          />
        )
      }>
      <ListGate listId={listId}>
        {productIds.length > 0 ? (
          <ListLines
            listId={listId}
            productIds={productIds}
            header={linesHeader}
          />
        ) : (
          <>
            <ListNotices noticeStyle={styles.notice} />
            <EmptyView
              icon={PackagePlus}
              title="Nothing on this list yet"
              message="Search the catalogue, or scan what you need one item after another."
              action={searchAction}>
              <Button variant="plain" {...scanAction} />
            </EmptyView>
          </>
        )}
      </ListGate>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  notice: {marginHorizontal: spacing.gutter, marginTop: spacing.gap},
  linesHeader: {gap: spacing.gap, marginBottom: spacing.gap},
  addActions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  addAction: {flexGrow: 1, paddingHorizontal: spacing.tight},
});

export default ListScreen;
