import {useState} from 'react';
import {getPresetRange} from '~domain/dateRange';
import {EMPTY_CODES, getExportFormat, validateExport} from '~domain/exports';
import {useUserPreference} from './usePreference';

/**
 * Holds the export's choices. The format of each type, and the codes of each
 * accounts package, are remembered. `onChange` is called on every edit.
 */
const useExportForm = onChange => {
  const [type, setType] = useState('invoices');
  const [range, setRange] = useState(() => getPresetRange('Last month'));
  const [isBoughtBefore, setIsBoughtBefore] = useState(false);
  const [errors, setErrors] = useState({});
  const [formatName, setFormatName] = useUserPreference(
    `exportFormat.${type}`,
    null,
  );
  const format = getExportFormat(type, formatName);
  const [codes, setCodes] = useUserPreference(
    `exportCodes.${format.value}`,
    EMPTY_CODES,
  );
  const values = {type, format, range, codes, isBoughtBefore};

  const createHandler = setValue => value => {
    setValue(value);
    setErrors({});
    onChange();
  };

  return {
    ...values,
    errors,
    changeType: createHandler(setType),
    changeFormat: createHandler(setFormatName),
    changeRange: createHandler(changes => setRange({...range, ...changes})),
    changeCodes: createHandler(changes => setCodes({...codes, ...changes})),
    changeIsBoughtBefore: createHandler(setIsBoughtBefore),
    /** Returns the export's request, or shows the errors and returns undefined. */
    buildRequest: () => {
      const result = validateExport(values);
      setErrors(result.errors ?? {});
      return result.request;
    },
  };
};

export default useExportForm;
