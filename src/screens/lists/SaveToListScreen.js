import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import Button from '~components/Common/Button';
import EmptyView from '~components/Common/EmptyView';
import Heading from '~components/Common/Heading';
import ListNameSheet from '~components/List/ListNameSheet';
import AccessGate from '~containers/layouts/AccessGate';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {fitListName} from '~domain/lists';
import useAddToList from '~hooks/useAddToList';
import useListActions from '~hooks/useListActions';
import {useLists} from '~hooks/useLists';
import useSession from '~hooks/useSession';
import useToast from '~hooks/useToast';
import formatCount from '~utils/formatCount';
import ListCards from './ListCards';

const describeLines = lines =>
  lines.length === 1
    ? `${lines[0].qty} × ${lines[0].product.name}`
    : formatCount(lines.length, 'line');

/** Its params are `{product, qty}` `lines`, and a `suggestedName` for a new list. */
const SaveToListScreen = ({navigation, route}) => {
  const {lines, suggestedName} = route.params;
  const {user} = useSession();
  const lists = useLists();
  const {createList} = useListActions();
  const addToList = useAddToList();
  const {showToast} = useToast();
  const [isNaming, setIsNaming] = useState(false);

  const openList = listId =>
    navigation.popTo('Home', {
      screen: 'ListsTab',
      params: {screen: 'List', params: {listId}, initial: false, pop: true},
    });

  const saveLines = ({id, name}) => {
    // A second tap can land while the screen is closing.
    if (!id || !navigation.isFocused()) {
      return;
    }
    if (addToList(id, lines).accepted.length > 0) {
      navigation.goBack();
      showToast({
        message: `Saved to “${name}”`,
        actionLabel: 'View list',
        onAction: () => openList(id),
      });
    }
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Save to a list"
          subtitle={describeLines(lines)}
          hasCartButton={false}
        />
      }
      footer={
        user && (
          <Button
            label="Save to a new list"
            icon={Plus}
            onPress={() => setIsNaming(true)}
          />
        )
      }>
      <AccessGate purpose="keep lists" requiresAccount={false}>
        <ListCards
          header={lists.length > 0 ? <Heading>Choose a list</Heading> : null}
          onPress={listId => saveLines(lists.find(({id}) => id === listId))}
          empty={
            <EmptyView
              icon={ClipboardList}
              title="No lists yet"
              message="Start one for this job or for your van stock."
            />
          }
        />
      </AccessGate>
      {isNaming && (
        <ListNameSheet
          submitLabel="Create and save"
          initialName={fitListName(suggestedName ?? '')}
          onSubmit={name => saveLines({id: createList(name), name})}
          onClosed={() => setIsNaming(false)}
        />
      )}
    </ScreenLayout>
  );
};

export default SaveToListScreen;
