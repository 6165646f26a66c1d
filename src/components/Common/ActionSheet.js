import {useRef} from 'react';
import {View} from 'react-native';
import LinkRow from './LinkRow';
import Sheet from './Sheet';

/**
 * A menu of `{label, icon, isDestructive?, onPress}`. An action
 * runs once the sheet has closed, so it may open a dialog or the share sheet.
 */
const ActionSheet = ({isOpen, title, actions, onClose}) => {
  const selectedActionRef = useRef(null);

  const runSelectedAction = () => {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    action?.onPress();
  };

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      onClosed={runSelectedAction}>
      <View>
        {actions.map(action => (
          <LinkRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'neutral'}
            chevron={null}
            onPress={() => {
              selectedActionRef.current = action;
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default ActionSheet;
