import {useRef, useState} from 'react';
import Button from '~components/Common/Button';
import Sheet from '~components/Common/Sheet';
import TextField from '~components/Common/TextField';
import {listNameFormSchema} from '~domain/lists';
import useForm from '~hooks/useForm';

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
  const [isOpen, setIsOpen] = useState(true);
  const submittedNameRef = useRef(null);
  const {getFieldProps, submitForm} = useForm({
    schema: listNameFormSchema,
    initialValues: {name: initialName},
    onSubmit: ({name}) => {
      submittedNameRef.current = name;
      setIsOpen(false);
    },
  });

  const handleClosed = () => {
    onClosed();
    if (submittedNameRef.current) {
      onSubmit(submittedNameRef.current);
    }
  };

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={() => setIsOpen(false)}
      onClosed={handleClosed}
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
