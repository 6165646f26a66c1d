export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 9999;

const WHOLE_NUMBER = /^(\d+|\d,\d{3})$/;

/** Returns the typed whole number, or null if it is out of range. */
export const parseQuantity = text => {
  const trimmedText = text.trim();
  if (!WHOLE_NUMBER.test(trimmedText)) {
    return null;
  }
  const quantity = Number(trimmedText.replace(',', ''));
  return quantity >= MIN_QUANTITY && quantity <= MAX_QUANTITY ? quantity : null;
};
