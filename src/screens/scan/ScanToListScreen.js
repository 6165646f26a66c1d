import ListGate from '~containers/layouts/ListGate';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {useListName} from '~hooks/useLists';
import Scanner from './Scanner';

const TITLE = 'Scan to list';

const ScanToListScreen = ({navigation, route}) => {
  const {listId} = route.params;
  const listName = useListName(listId);

  if (listName === undefined) {
    return (
      <ScreenLayout header={<ScreenHeader title={TITLE} />}>
        <ListGate listId={listId} />
      </ScreenLayout>
    );
  }
  return (
    <Scanner
      isContinuous
      listId={listId}
      headerProps={{
        title: TITLE,
        subtitle: listName,
        onBack: () => navigation.goBack(),
      }}
      onSearch={search => navigation.replace('AddProducts', {listId, search})}
    />
  );
};

export default ScanToListScreen;
