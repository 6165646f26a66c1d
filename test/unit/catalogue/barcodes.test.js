import {cleanTypedCode, hasCode} from '~domain/barcodes';
import {buildProduct} from '../../support/fixtures';

const GTIN_FORMS = ['050000463916', '0050000463916', '00050000463916'];

describe('hasCode', () => {
  it.each(
    GTIN_FORMS.flatMap(stored => GTIN_FORMS.map(scanned => [stored, scanned])),
  )('matches a label stored as %s and scanned as %s', (stored, scanned) => {
    expect(hasCode(buildProduct({barcodes: [stored]}), scanned)).toBe(true);
  });

  it('matches a UPC-A that was stored without its leading zero', () => {
    const product = buildProduct({barcodes: ['50000463916']});
    expect(hasCode(product, '050000463916')).toBe(true);
  });

  it('matches the product code in any case', () => {
    expect(hasCode(buildProduct({code: 'SK2G-DP'}), ' sk2g-dp')).toBe(true);
  });

  it('does not match part of a code', () => {
    expect(hasCode(buildProduct({code: 'SK2G-DP'}), 'SK2G')).toBe(false);
  });

  it('keeps the leading zeros of a short code', () => {
    expect(hasCode(buildProduct({barcodes: ['00123']}), '123')).toBe(false);
  });
});

describe('cleanTypedCode', () => {
  it.each([
    ['5 012345 678900', '5012345678900'],
    ['0-50000-46391-6', '050000463916'],
    [' TE25-100 ', 'TE25-100'],
    ['1234-5678', '1234-5678'],
  ])('reads "%s" as %s', (text, expectedCode) => {
    expect(cleanTypedCode(text)).toBe(expectedCode);
  });
});
