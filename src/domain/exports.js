import Joi from 'joi';
import {formatIsoDate} from '~utils/dates';
import {validateDateRange} from './dateRange';
import {MAX_LENGTH_MESSAGE, validateForm} from './validateForm';

const MAX_NOMINAL_CODE_LENGTH = 10;

const PLAIN_FORMAT = {
  value: 'csv',
  label: 'Plain CSV',
  description: 'For Excel or Google Sheets',
};

/**
 * The formats of each export type. An accounts package has `codeFields`: what
 * it calls the two codes, and its limit on the supplier's reference.
 */
export const EXPORT_FORMATS = {
  invoices: [
    PLAIN_FORMAT,
    {
      value: 'accounting',
      label: 'Generic accounting CSV',
      description: 'For any package that lets you match up the columns',
    },
    {
      value: 'xero',
      label: 'Xero',
      description: 'Import as bills',
      codeFields: {
        nominalHint: 'The account code that you use for materials',
        supplierHint: "Your wholesaler's contact name, exactly as in Xero",
        maxSupplierLength: 255,
      },
    },
    {
      value: 'sage',
      label: 'Sage Accounting',
      description: 'Import as purchase quick entries',
      codeFields: {
        nominalHint: 'The ledger account for materials, often 5000',
        supplierHint: "Your wholesaler's reference in Sage",
        maxSupplierLength: 10,
      },
    },
    {
      value: 'sage50',
      label: 'Sage 50',
      description: 'Import as audit trail transactions',
      codeFields: {
        nominalHint: 'The code for materials, often 5000',
        supplierHint: "Your wholesaler's A/C reference in Sage",
        maxSupplierLength: 8,
      },
    },
  ],
  catalogue: [
    PLAIN_FORMAT,
    {
      value: 'accounting',
      label: 'Generic accounting CSV',
      description: 'A price list for job and accounts software',
    },
  ],
};

export const EMPTY_CODES = {nominalCode: '', supplierReference: ''};

export const getExportFormat = (type, formatName) =>
  EXPORT_FORMATS[type].find(({value}) => value === formatName) ?? PLAIN_FORMAT;

const createCodeSchema = (name, maxLength) =>
  Joi.string()
    .trim()
    .max(maxLength)
    .messages({
      'string.empty': `Enter the ${name}`,
      'string.max': MAX_LENGTH_MESSAGE,
    });

const validateCodes = ({maxSupplierLength}, codes) =>
  validateForm(
    Joi.object({
      nominalCode: createCodeSchema('nominal code', MAX_NOMINAL_CODE_LENGTH),
      supplierReference: createCodeSchema(
        'supplier reference',
        maxSupplierLength,
      ),
    }),
    codes,
  );

const buildRequest = (type, format, params, dates) => ({
  type,
  params: {format: format.value, ...params},
  fileName: `${type}${format === PLAIN_FORMAT ? '' : `-${format.value}`}-${dates}.csv`,
  // Excel needs the mark to read £ and ². It can break a package's importer.
  needsByteOrderMark: format === PLAIN_FORMAT,
});

/** Returns `errors` by field name, or else the `request` for the export. */
export const validateExport = (
  {type, format, range, codes, isBoughtBefore},
  now = Date.now(),
) => {
  if (type === 'catalogue') {
    const today = formatIsoDate(now);
    const params = {boughtBefore: isBoughtBefore};
    return {request: buildRequest(type, format, params, today)};
  }

  const rangeResult = validateDateRange(range);
  const codesResult = format.codeFields
    ? validateCodes(format.codeFields, codes)
    : {};
  if (rangeResult.errors || codesResult.errors) {
    return {errors: {...rangeResult.errors, ...codesResult.errors}};
  }
  const {from, to} = rangeResult.values;
  const params = {from, to, ...codesResult.values};
  return {request: buildRequest(type, format, params, `${from}-to-${to}`)};
};
