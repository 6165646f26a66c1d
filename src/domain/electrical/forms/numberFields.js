import Joi from 'joi';

// "1,500" is 1500 to a British reader and 1.5 on a decimal-comma keypad.
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

// A lone separator is the first keystroke of ".5", not yet an error.
const BLANK_TEXT = Joi.string().trim().valid('', '.', ',');

/** Returns a schema that converts typed text to a number within the limits. */
export const createNumberField = ({min, max, unit, isInteger = false}) => {
  const noun = isInteger ? 'a whole number from ' : '';
  const rangeMessage = `Enter ${noun}${min} to ${max}${unit ?? ''}`;
  return Joi.string()
    .trim()
    .empty(BLANK_TEXT)
    .pattern(THOUSANDS_PATTERN, {invert: true})
    .pattern(DECIMAL_PATTERN)
    .custom((text, helpers) => {
      const value = Number(text.replace(',', '.'));
      const isValid =
        value >= min && value <= max && (!isInteger || Number.isInteger(value));
      return isValid ? value : helpers.message(rangeMessage);
    })
    .messages({
      'string.pattern.invert.base':
        'Thousands or a decimal? Remove the comma or use a point',
      'string.pattern.base': 'Enter a number, such as 12.5',
    });
};

export const CURRENT_FIELD = createNumberField({
  min: 0.1,
  max: 2000,
  unit: ' A',
});
export const LENGTH_FIELD = createNumberField({
  min: 0.1,
  max: 2000,
  unit: ' m',
});
export const VOLTAGE_FIELD = createNumberField({min: 1, max: 1000, unit: ' V'});
export const POWER_FIELD = createNumberField({
  min: 0.001,
  max: 10000,
  unit: ' kW',
});
export const POWER_FACTOR_FIELD = createNumberField({min: 0.01, max: 1});

/**
 * Parses the text of each field that `schemas` names. A blank field has neither
 * a value nor an error, and makes `isComplete` false.
 */
export const parseFields = (schemas, inputs) => {
  const values = {};
  const errors = {};
  Object.entries(schemas).forEach(([name, schema]) => {
    const {value, error} = schema.validate(inputs[name]);
    if (error) {
      errors[name] = error.message;
    } else if (value !== undefined) {
      values[name] = value;
    }
  });
  const isComplete = Object.keys(schemas).every(name => name in values);
  return {values, errors, isComplete};
};
