import {useState} from 'react';
import {Keyboard} from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import LinkRow from '~components/Common/LinkRow';
import RowGroup from '~components/Common/RowGroup';
import {describeConditions} from '~domain/electrical/forms/cableSizingForm';
import ConditionFields from './ConditionFields';
import SupplyFields from './SupplyFields';

/** The rarely changed inputs, collapsed behind a summary of their values. */
const ConditionsCard = ({form}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  // A field that blocks the result is never left hidden.
  if (form.hasConditionError && !isExpanded) {
    setIsExpanded(true);
  }

  const toggleExpanded = () => {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  };

  return (
    <>
      <RowGroup>
        <LinkRow
          icon={SlidersHorizontal}
          title="Supply and conditions"
          subtitle={describeConditions(form.inputs)}
          chevron={isExpanded ? ChevronUp : ChevronDown}
          aria-expanded={isExpanded}
          onPress={toggleExpanded}
        />
      </RowGroup>
      {isExpanded && (
        <>
          <SupplyFields form={form} />
          <ConditionFields form={form} />
        </>
      )}
    </>
  );
};

export default ConditionsCard;
