import {useState} from 'react';
import SelectField from '~components/Common/SelectField';
import Text from '~components/Common/Text';
import {
  CABLE_TYPES,
  describeCable,
  getCableTypes,
} from '~domain/electrical/cables';
import ChipChoice from './ChipChoice';
import {createCableTypeOptions, createMethodOptions} from './options';

/** Chooses a cable type, then one of the methods tabulated for it. */
const CableField = ({form: {inputs, errors, changeInputs}}) => {
  const [browsedType, setBrowsedType] = useState(null);
  const types = getCableTypes(inputs.phase);
  const type = [browsedType, inputs.type, ...types].find(candidate =>
    types.includes(candidate),
  );
  return (
    <SelectField
      label="Cable"
      valueLabel={describeCable(inputs)}
      error={errors.cable}
      options={createMethodOptions(type, inputs.phase)}
      value={type === inputs.type ? inputs.method : null}
      onChange={method => changeInputs({type, method})}
      sheetHeader={
        <>
          <ChipChoice
            label="Cable type"
            options={createCableTypeOptions(types)}
            value={type}
            onChange={setBrowsedType}
          />
          <Text variant="caption" color="textSecondary">
            {CABLE_TYPES[type].description}
          </Text>
        </>
      }
    />
  );
};

export default CableField;
