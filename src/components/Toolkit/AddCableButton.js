import {useState} from 'react';
import Plus from 'lucide-react-native/icons/plus';
import Button from '~components/Common/Button';
import ChoiceSheet from '~components/Common/ChoiceSheet';
import SegmentedControl from '~components/Common/SegmentedControl';
import {
  CONDUIT_CABLE_KINDS,
  getConduitCables,
} from '~domain/electrical/conduits';
import {formatSize} from '~domain/electrical/figures';
import {createOptions} from './options';

const KIND_OPTIONS = createOptions(CONDUIT_CABLE_KINDS);

/** Opens a sheet of cables, and calls `onAdd` with `{kind, sizeMm2}`. */
const AddCableButton = ({variant, onAdd}) => {
  const [isOpen, setIsOpen] = useState(false);
  const [kind, setKind] = useState('stranded');
  return (
    <>
      <Button
        label="Add a cable"
        icon={Plus}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        title="Add a cable"
        header={
          <SegmentedControl
            label="Cable type"
            options={KIND_OPTIONS}
            value={kind}
            onChange={setKind}
          />
        }
        options={getConduitCables(kind).map(cable => ({
          value: cable.sizeMm2,
          label: formatSize(cable.sizeMm2),
          description: `${cable.overallDiameterMm} mm across`,
        }))}
        onChange={sizeMm2 => onAdd({kind, sizeMm2})}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default AddCableButton;
