import {useState} from 'react';
import {convertVoltageDropInputs} from '~domain/electrical/forms/cableSizingForm';
import {evaluateVoltageDropForm} from '~domain/electrical/forms/voltageDropForm';
import {suggestSize} from '~domain/electrical/voltageDrop';
import useToolInputs from './useToolInputs';

/**
 * Returns the Voltage drop form. `suggestion` is the outcome of Suggest size
 * until the next edit: null, 'found', 'none' or 'incomplete'.
 */
const useVoltageDrop = () => {
  const [inputs, storeInputs] = useToolInputs('voltageDrop');
  const [, storeSizingInputs] = useToolInputs('cableSizing');
  const [suggestion, setSuggestion] = useState(null);
  const {errors, run, result} = evaluateVoltageDropForm(inputs);

  const changeInputs = changes => {
    setSuggestion(null);
    storeInputs(changes);
  };

  const applySuggestedSize = () => {
    if (!run) {
      setSuggestion('incomplete');
      return;
    }
    const spec = suggestSize(inputs, run);
    setSuggestion(spec ? 'found' : 'none');
    if (spec) {
      storeInputs({sizeMm2: spec.sizeMm2});
    }
  };

  const copyToCableSizing = () =>
    storeSizingInputs(convertVoltageDropInputs(inputs, run));

  return {
    inputs,
    errors,
    run,
    result,
    suggestion,
    changeInputs,
    applySuggestedSize,
    copyToCableSizing,
  };
};

export default useVoltageDrop;
