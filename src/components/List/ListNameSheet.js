import Button from '~components/Common/Button';
import Sheet from '~components/Common/Sheet';
import TextField from '~components/Common/TextField';
import {listNameFormSchema} from '~domain/lists';
import useForm from '~hooks/useForm';
import useSheetResult from '~hooks/useSheetResult';

/**
 * Opens when mounted. Once it has closed it calls `onClosed`, and then
 * `onSubmit(name)` unless the user cancelled.
 */
const ListNameSheet = ({
  title = 'New list',
  submitLabel = 'Create list',
  initialName = '',
  onSubmit,
  onClosed,
}) => {
  const {sheetProps, closeWithResult} = useSheetResult(name => {
    onClosed();
    if (name) {
      onSubmit(name);
    }
  });
  const {getFieldProps, submitForm} = useForm({
    schema: listNameFormSchema,
    initialValues: {name: initialName},
    onSubmit: ({name}) => closeWithResult(name),
  });

  return (
    <Sheet
      {...sheetProps}
      title={title}
      footer={<Button label={submitLabel} onPress={submitForm} />}>
      <TextField
        label="List name"
        placeholder="A job, site or van"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
        {...getFieldProps('name')}
      />
    </Sheet>
  );
};

export default ListNameSheet;
