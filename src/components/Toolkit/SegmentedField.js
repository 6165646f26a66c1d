import LabelledField from '~components/Common/LabelledField';
import SegmentedControl from '~components/Common/SegmentedControl';

/** A SegmentedControl with its label shown. */
const SegmentedField = ({label, hint, ...props}) => (
  <LabelledField label={label} hint={hint}>
    <SegmentedControl label={label} {...props} />
  </LabelledField>
);

export default SegmentedField;
