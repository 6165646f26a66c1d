import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback, useState} from 'react';
import Button from '~components/Common/Button';
import EmptyView from '~components/Common/EmptyView';
import ListNameSheet from '~components/List/ListNameSheet';
import AccessGate from '~containers/layouts/AccessGate';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import useListActions from '~hooks/useListActions';
import {useListIds, useListsSyncedAt} from '~hooks/useLists';
import useSession from '~hooks/useSession';
import ListCards from './ListCards';

const ListsScreen = ({navigation}) => {
  const {user} = useSession();
  const {createList} = useListActions();
  const [isNaming, setIsNaming] = useState(false);
  const listIds = useListIds();
  const isKnownEmpty = useListsSyncedAt() > 0 && listIds.length === 0;

  const openList = useCallback(
    listId => navigation.navigate('List', {listId}),
    [navigation],
  );

  const createAndOpenList = name => {
    const listId = createList(name);
    if (listId) {
      openList(listId);
    }
  };

  const createAction = {
    label: 'Create a list',
    icon: Plus,
    onPress: () => setIsNaming(true),
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          isTabRoot
          title="Lists"
          subtitle="For jobs and van stock"
        />
      }
      footer={user && !isKnownEmpty && <Button {...createAction} />}>
      <AccessGate purpose="keep lists" requiresAccount={false}>
        <ListCards
          onPress={openList}
          empty={
            <EmptyView
              icon={ClipboardList}
              title="No lists yet"
              message="Keep the materials for a job together, then order them in one go."
              action={createAction}
            />
          }
        />
      </AccessGate>
      {isNaming && (
        <ListNameSheet
          onSubmit={createAndOpenList}
          onClosed={() => setIsNaming(false)}
        />
      )}
    </ScreenLayout>
  );
};

export default ListsScreen;
