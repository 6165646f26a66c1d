/** A joi message template for `string.max`. */
export const MAX_LENGTH_MESSAGE = 'Use {#limit} characters or fewer';

/**
 * Validates `form` against a joi object schema. Returns either the converted
 * `values`, without unknown keys, or one message per field in `errors`.
 */
export const validateForm = (schema, form) => {
  const {value, error} = schema.validate(form, {
    abortEarly: false,
    stripUnknown: true,
  });
  if (!error) {
    return {values: value};
  }
  return {
    errors: Object.fromEntries(
      error.details.map(({path, message}) => [path[0], message]),
    ),
  };
};
