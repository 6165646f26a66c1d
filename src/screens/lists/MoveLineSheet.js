import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import ActionSheet from '~components/Common/ActionSheet';
import useToast from '~hooks/useToast';

/** Reorders without dragging. `onMove` gets the line's new index. */
const MoveLineSheet = ({index, lineCount, onMove, ...sheetProps}) => {
  const {showToast} = useToast();
  const lastIndex = lineCount - 1;

  const createAction = (label, icon, targetIndex) => ({
    label,
    icon,
    onPress: () => {
      onMove(targetIndex);
      showToast({message: `Moved to line ${targetIndex + 1} of ${lineCount}`});
    },
  });

  const actions = [
    index > 1 && createAction('Move to top', ArrowUpToLine, 0),
    index > 0 && createAction('Move up', ArrowUp, index - 1),
    index < lastIndex && createAction('Move down', ArrowDown, index + 1),
    index < lastIndex - 1 &&
      createAction('Move to bottom', ArrowDownToLine, lastIndex),
  ].filter(Boolean);

  return (
    <ActionSheet
      title={`Move line ${index + 1} of ${lineCount}`}
      actions={actions}
      {...sheetProps}
    />
  );
};

export default MoveLineSheet;
