import {useState} from 'react';
import {validateForm} from '~domain/validateForm';

/**
 * Holds a form that is validated by a joi `schema` and sent by `onSubmit`.
 * A rejection's `fields` show beside their inputs, and any other as `formError`.
 */
const useForm = ({schema, initialValues, onSubmit}) => {
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const [formError, setFormError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  const getFieldProps = name => ({
    value: values[name],
    error: errors[name],
    onChangeText: text => {
      setValues(current => ({...current, [name]: text}));
      setErrors(current => ({...current, [name]: undefined}));
      setFormError(null);
    },
  });

  const submitForm = async () => {
    const result = validateForm(schema, values);
    setErrors(result.errors ?? {});
    setFormError(null);
    if (result.errors || isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit(result.values);
    } catch (error) {
      const fieldErrors = error.fields ?? {};
      const hasFieldError = Object.keys(values).some(name => fieldErrors[name]);
      setErrors(fieldErrors);
      setFormError(hasFieldError ? null : error.message);
    }
    setIsSubmitting(false);
  };

  return {getFieldProps, submitForm, formError, isSubmitting};
};

export default useForm;
