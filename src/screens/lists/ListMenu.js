import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import ActionSheet from '~components/Common/ActionSheet';
import IconButton from '~components/Common/IconButton';
import ListNameSheet from '~components/List/ListNameSheet';
import {fitListName, formatListText} from '~domain/lists';
import useAdapters from '~hooks/useAdapters';
import useDialog from '~hooks/useDialog';
import useListActions from '~hooks/useListActions';
import useToast from '~hooks/useToast';

/** The header button of a list. `addActions` come first in its menu. */
const ListMenu = ({listId, name, addActions}) => {
  const navigation = useNavigation();
  const {share} = useAdapters();
  const {showConfirmation, showMessage} = useDialog();
  const {showToast} = useToast();
  const {renameList, duplicateList, deleteList, getProductLines} =
    useListActions();
  const [isOpen, setIsOpen] = useState(false);
  const [nameSheetProps, setNameSheetProps] = useState(null);

  const startRename = () =>
    setNameSheetProps({
      title: 'Rename list',
      submitLabel: 'Save name',
      initialName: name,
      onSubmit: newName => renameList(listId, newName),
    });

  const startDuplication = () =>
    setNameSheetProps({
      title: 'Duplicate list',
      submitLabel: 'Create copy',
      initialName: fitListName(name, ' copy'),
      onSubmit: copyName => {
        const copyId = duplicateList(listId, copyName);
        if (copyId) {
          navigation.replace('List', {listId: copyId});
          showToast({message: `Copied from “${name}”`});
        }
      },
    });

  const shareList = () =>
    share
      .shareText({
        title: name,
        text: formatListText(name, getProductLines(listId)),
      })
      .catch(() =>
        showMessage({title: "Couldn't share the list", message: 'Try again.'}),
      );

  const confirmDeletion = async () => {
    const isConfirmed = await showConfirmation({
      title: `Delete “${name}”?`,
      message: "It will be removed from all your phones. This can't be undone.",
      confirmLabel: 'Delete list',
      isDestructive: true,
    });
    if (isConfirmed && deleteList(listId)) {
      navigation.goBack();
      showToast({message: `Deleted “${name}”`});
    }
  };

  return (
    <>
      <IconButton
        label="List options"
        icon={Ellipsis}
        variant="header"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={name}
        onClose={() => setIsOpen(false)}
        actions={[
          ...addActions,
          {label: 'Rename', icon: Pencil, onPress: startRename},
          {label: 'Duplicate', icon: Copy, onPress: startDuplication},
          {label: 'Share as text', icon: Share2, onPress: shareList},
          {
            label: 'Delete',
            icon: Trash2,
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      {nameSheetProps && (
        <ListNameSheet
          {...nameSheetProps}
          onClosed={() => setNameSheetProps(null)}
        />
      )}
    </>
  );
};

export default ListMenu;
