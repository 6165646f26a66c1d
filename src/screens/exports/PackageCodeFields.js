import Text from '~components/Common/Text';
import TextField from '~components/Common/TextField';

/** The two codes that the accounts package `format` needs on every row. */
const PackageCodeFields = ({format, codes, errors, onChange}) => {
  const getFieldProps = name => ({
    value: codes[name],
    error: errors[name],
    autoCorrect: false,
    onChangeText: text => onChange({[name]: text}),
  });

  return (
    <>
      <TextField
        label="Nominal code"
        hint={format.codeFields.nominalHint}
        autoCapitalize="characters"
        {...getFieldProps('nominalCode')}
      />
      <TextField
        label="Supplier reference"
        hint={format.codeFields.supplierHint}
        autoCapitalize="words"
        {...getFieldProps('supplierReference')}
      />
      <Text variant="caption" color="textSecondary">
        This phone remembers both for your next {format.label} export.
      </Text>
    </>
  );
};

export default PackageCodeFields;
