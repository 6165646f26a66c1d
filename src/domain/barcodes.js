import Joi from 'joi';

// 11 digits are a UPC-A whose leading zero a spreadsheet dropped.
const GTIN = /^(\d{8}|\d{11,14})$/;
const GTIN_LENGTH = 14;
const SPACED_DIGITS = /^[\d\s-]+$/;
const MAX_CODE_LENGTH = 80;

export const typedCodeFormSchema = Joi.object({
  code: Joi.string()
    .trim()
    .max(MAX_CODE_LENGTH)
    .pattern(/[a-z\d]/i)
    .messages({'*': 'Enter a barcode or a product code'}),
});

export const isGtin = code => GTIN.test(code);

/**
 * Returns the form in which codes are compared, as the database's
 * normalize_barcode does: a GTIN has 14 digits, and other codes are upper case.
 */
export const normalizeBarcode = code => {
  const trimmedCode = code.trim();
  return isGtin(trimmedCode)
    ? trimmedCode.padStart(GTIN_LENGTH, '0')
    : trimmedCode.toUpperCase();
};

/** Removes the gaps of a GTIN that was typed as printed: "5 012345 678900". */
export const cleanTypedCode = text => {
  const digits = text.replace(/\D/g, '');
  const isSpacedGtin = SPACED_DIGITS.test(text) && digits.length >= 12;
  return isSpacedGtin && isGtin(digits) ? digits : text.trim();
};

/** True if `code` is a barcode of `product`, or its product code. */
export const hasCode = (product, code) => {
  const normalizedCode = normalizeBarcode(code);
  return (
    product.code.toUpperCase() === code.trim().toUpperCase() ||
    product.barcodes.some(
      barcode => normalizeBarcode(barcode) === normalizedCode,
    )
  );
};
