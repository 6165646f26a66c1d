import TextField from '~components/Common/TextField';

// Longer than any valid figure, with room for pasted spaces.
const MAX_LENGTH = 16;

/**
 * A decimal field for the input `name` of `form`, which is `{inputs, errors,
 * changeInputs}`. Remaining props go to the TextField.
 */
const NumberField = ({form, name, ...props}) => (
  <TextField
    inputMode="decimal"
    maxLength={MAX_LENGTH}
    selectTextOnFocus
    value={form.inputs[name]}
    error={form.errors[name]}
    onChangeText={text => form.changeInputs({[name]: text})}
    {...props}
  />
);

export default NumberField;
