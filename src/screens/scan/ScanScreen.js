import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ChoiceSheet from '~components/Common/ChoiceSheet';
import IconButton from '~components/Common/IconButton';
import SegmentedControl from '~components/Common/SegmentedControl';
import CartButton from '~containers/CartButton';
import {useLists} from '~hooks/useLists';
import useSession from '~hooks/useSession';
import {spacing} from '~theme/metrics';
import Scanner from './Scanner';

// List ids are never empty, so this value stands for the current order.
const ORDER_OPTION = {value: '', label: 'Current order'};
// Two lines of a segment at 320 points.
const MAX_SEGMENT_NAME_LENGTH = 14;

const formatAddLabel = list => {
  if (!list) {
    return 'Add to order';
  }
  const characters = [...list.name];
  const ellipsis = characters.length > MAX_SEGMENT_NAME_LENGTH ? '…' : '';
  const name = characters.slice(0, MAX_SEGMENT_NAME_LENGTH).join('').trimEnd();
  return `Add to “${name}${ellipsis}”`;
};

const ScanScreen = ({navigation}) => {
  const {user} = useSession();
  const lists = useLists();
  const [isAddSelected, setIsAddSelected] = useState(false);
  const [destination, setDestination] = useState(ORDER_OPTION.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const list = lists.find(({id}) => id === destination);
  // If the list is deleted, scans must not fall through into the order.
  const hasDestination = Boolean(list) || destination === ORDER_OPTION.value;
  const isContinuous = isAddSelected && hasDestination && Boolean(user);

  const changeMode = shouldAdd => {
    setIsAddSelected(shouldAdd);
    setDestination(list?.id ?? ORDER_OPTION.value);
    if (shouldAdd && !user) {
      navigation.navigate('SignIn', {shouldReturn: true});
    }
  };

  // The catalogue adds to the order, so a list's scans use the list's search.
  const openSearch = search => {
    if (isContinuous && list) {
      navigation.navigate('AddProducts', {listId: list.id, search});
    } else {
      navigation.navigate('CatalogueTab', {
        screen: 'Catalogue',
        params: {search},
        pop: true,
      });
    }
  };

  const modeControls = (
    <View style={styles.modes}>
      <View style={styles.segments}>
        <SegmentedControl
          label="After each scan"
          options={[
            {value: false, label: 'Look up'},
            {value: true, label: formatAddLabel(list)},
          ]}
          value={isContinuous}
          onChange={changeMode}
        />
      </View>
      {isContinuous && lists.length > 0 && (
        <IconButton
          label="Choose where scans are added"
          icon={ChevronDown}
          variant="header"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
    </View>
  );

  return (
    <>
      <Scanner
        // Its last scan shows a price, which belongs to one account.
        key={user?.accountId}
        isContinuous={isContinuous}
        listId={list?.id ?? null}
        headerProps={{
          title: 'Scan',
          actions: <CartButton />,
          children: modeControls,
        }}
        onSearch={openSearch}
      />
      <ChoiceSheet
        isOpen={isSheetOpen}
        title="Add each scan to"
        options={[
          ORDER_OPTION,
          ...lists.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={destination}
        onChange={setDestination}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  modes: {alignItems: 'center', flexDirection: 'row', gap: spacing.small},
  segments: {flex: 1},
});

export default ScanScreen;
