import Joi from 'joi';
import {MAX_LENGTH_MESSAGE, validateForm} from './validateForm';

const MAX_ADDRESS_LENGTH = 300;
const MAX_PO_LENGTH = 40;
const MAX_NOTES_LENGTH = 500;

/** The form that the cart and quote acceptance share. */
export const EMPTY_FULFILMENT = {
  fulfilment: 'collection',
  storeId: null,
  address: '',
  postcode: '',
  contactPhone: '',
  poRef: '',
  notes: '',
};

const UK_POSTCODE = /^([A-Z]{1,2}\d[A-Z\d]?)\s*(\d[A-Z]{2})$/;
const PHONE_NUMBER = /^\+?([\s().-]*\d){10,15}$/;

const createOptionalText = maxLength =>
  Joi.string()
    .trim()
    .allow('')
    .max(maxLength)
    .messages({'string.max': MAX_LENGTH_MESSAGE});

const REFERENCE_KEYS = {
  fulfilment: Joi.string(),
  poRef: createOptionalText(MAX_PO_LENGTH),
  notes: createOptionalText(MAX_NOTES_LENGTH),
};

const SCHEMAS = {
  collection: Joi.object({
    ...REFERENCE_KEYS,
    storeId: Joi.string().messages({'*': 'Choose a branch to collect from'}),
  }),
  delivery: Joi.object({
    ...REFERENCE_KEYS,
    address: Joi.string().trim().max(MAX_ADDRESS_LENGTH).messages({
      'string.empty': 'Enter the site address',
      'string.max': MAX_LENGTH_MESSAGE,
    }),
    postcode: Joi.string()
      .trim()
      .uppercase()
      .replace(UK_POSTCODE, '$1 $2')
      .pattern(UK_POSTCODE)
      .messages({'*': 'Enter a full postcode, like LS11 5AB'}),
    contactPhone: Joi.string()
      .trim()
      .pattern(PHONE_NUMBER)
      .messages({'*': 'Enter a phone number that the driver can ring'}),
  }),
};

/** Returns `errors` by field name, or else the order request's `fields`. */
export const validateFulfilment = form => {
  const {values, errors} = validateForm(SCHEMAS[form.fulfilment], form);
  if (errors) {
    return {errors};
  }
  const {address, postcode, contactPhone, ...fields} = values;
  return {
    fields:
      form.fulfilment === 'delivery'
        ? {...fields, deliveryAddress: {address, postcode, contactPhone}}
        : fields,
  };
};

/** Returns where `form` sends the order, or null until that is known. */
export const describeDestination = (
  {fulfilment, postcode, storeId},
  branches,
) => {
  if (fulfilment === 'delivery') {
    const cleanPostcode = postcode.trim().toUpperCase();
    return UK_POSTCODE.test(cleanPostcode)
      ? `Deliver to ${cleanPostcode}`
      : null;
  }
  const branch = branches.find(({id}) => id === storeId);
  return branch ? `Collect from ${branch.name}` : null;
};

/** Maps a 422's dotted paths, such as deliveryAddress.postcode, to the form. */
export const getFulfilmentErrors = apiFields =>
  Object.fromEntries(
    Object.entries(apiFields)
      .map(([path, message]) => [path.split('.').pop(), message])
      .filter(([name]) => name in EMPTY_FULFILMENT),
  );

/** Returns `errors` without those of the fields in `changes`. */
export const omitEditedErrors = (errors, changes) =>
  Object.fromEntries(
    Object.entries(errors).filter(([name]) => !(name in changes)),
  );
