import SegmentedControl from '~components/Common/SegmentedControl';
import SelectField from '~components/Common/SelectField';
import {RING_BREAKER_RATING_A} from '~domain/electrical/cableSizing';
import {BREAKER_CURVES, getBreakerRatings} from '~domain/electrical/earthLoop';
import {getCurveChanges} from '~domain/electrical/forms/cableSizingForm';

const CURVE_OPTIONS = BREAKER_CURVES.map(curve => ({
  value: curve,
  label: `Type ${curve}`,
}));

/** Chooses a curve, then one of the ratings tabulated for it. */
const BreakerField = ({form: {inputs, changeInputs}}) => {
  const {curve, breakerRatingA} = inputs;
  const ratings =
    inputs.circuitType === 'ring'
      ? [RING_BREAKER_RATING_A]
      : getBreakerRatings(curve);
  return (
    <SelectField
      label="Breaker"
      options={ratings.map(value => ({value, label: `${curve}${value}`}))}
      value={breakerRatingA}
      onChange={value => changeInputs({breakerRatingA: value})}
      sheetHeader={
        <SegmentedControl
          label="Breaker curve"
          options={CURVE_OPTIONS}
          value={curve}
          onChange={value => changeInputs(getCurveChanges(value, inputs))}
        />
      }
    />
  );
};

export default BreakerField;
