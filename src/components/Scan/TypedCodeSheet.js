import Button from '~components/Common/Button';
import Sheet from '~components/Common/Sheet';
import TextField from '~components/Common/TextField';
import {cleanTypedCode, typedCodeFormSchema} from '~domain/barcodes';
import useForm from '~hooks/useForm';
import useSheetResult from '~hooks/useSheetResult';

/**
 * Takes a typed code. It opens as it mounts, and once closed calls `onClosed`
 * with the code, or with null if dismissed.
 */
const TypedCodeSheet = ({submitLabel, onClosed}) => {
  const {sheetProps, closeWithResult} = useSheetResult(onClosed);
  const {getFieldProps, submitForm} = useForm({
    schema: typedCodeFormSchema,
    initialValues: {code: ''},
    onSubmit: ({code}) => closeWithResult(cleanTypedCode(code)),
  });

  return (
    <Sheet
      {...sheetProps}
      title="Type a code"
      footer={<Button label={submitLabel} onPress={submitForm} />}>
      <TextField
        label="Barcode or product code"
        hint="The digits under the bars, or the code on the shelf label"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submitForm}
        {...getFieldProps('code')}
      />
    </Sheet>
  );
};

export default TypedCodeSheet;
