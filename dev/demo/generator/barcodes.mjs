import {getRandomFraction} from './random.mjs';

// GS1 reserves 952 for demonstrations, and UPC number system 4 for in-company use.
const EAN_13 = {prefix: '952', digitCount: 13};
const UPC_A = {prefix: '4', digitCount: 12};
const UPC_A_SHARE = 0.04;
const SECOND_BARCODE_SHARE = 0.06;

const appendCheckDigit = digits => {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + digit * (index % 2 ? 1 : 3), 0);
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
};

const createBarcode = ({prefix, digitCount}, ...keys) => {
  const length = digitCount - prefix.length - 1;
  const serial = Math.floor(getRandomFraction(...keys) * 10 ** length);
  return appendCheckDigit(prefix + String(serial).padStart(length, '0'));
};

/** Returns one barcode for `productCode`, or two where packaging has changed. */
export const createBarcodes = productCode => {
  const fraction = getRandomFraction('barcodeFormat', productCode);
  const format = fraction < UPC_A_SHARE ? UPC_A : EAN_13;
  const barcodes = [createBarcode(format, 'barcode', productCode)];
  if (fraction > 1 - SECOND_BARCODE_SHARE) {
    barcodes.push(createBarcode(EAN_13, 'secondBarcode', productCode));
  }
  return barcodes;
};
