import {useNavigation} from '@react-navigation/native';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import EmptyView from '~components/Common/EmptyView';
import Skeleton from '~components/Common/Skeleton';
import {useAreListsRestored, useListName} from '~hooks/useLists';
import AccessGate from './AccessGate';

/** Renders `children` while the user is signed in and `listId` exists. */
const ListGate = ({listId, children}) => {
  const navigation = useNavigation();
  const isRestored = useAreListsRestored();
  const isPresent = useListName(listId) !== undefined;
  const fallback = isRestored ? (
    <EmptyView
      icon={ClipboardX}
      title="This list isn't here"
      message="It may have been deleted on another phone."
      action={{label: 'Go back', onPress: () => navigation.goBack()}}
    />
  ) : (
    <Skeleton hasImage />
  );
  return (
    <AccessGate purpose="keep lists" requiresAccount={false}>
      {isPresent ? children : fallback}
    </AccessGate>
  );
};

export default ListGate;
