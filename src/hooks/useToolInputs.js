import {useMemo} from 'react';
import {DEFAULT_TOOL_INPUTS} from '~domain/electrical/forms/defaultToolInputs';
import {useDevicePreference} from './usePreference';

/** Returns a tool's last inputs, and a function that merges changes in. */
const useToolInputs = toolName => {
  const [storedInputs, setInputs] = useDevicePreference(`toolkit.${toolName}`);
  const inputs = useMemo(
    () => ({...DEFAULT_TOOL_INPUTS[toolName], ...storedInputs}),
    [toolName, storedInputs],
  );
  return [inputs, changes => setInputs({...inputs, ...changes})];
};

export default useToolInputs;
