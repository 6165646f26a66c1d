import {useMemo} from 'react';
import {layOutCables} from '~domain/electrical/conduitLayout';
import {
  addCable,
  evaluateConduitFillForm,
  resolveCables,
} from '~domain/electrical/forms/conduitFillForm';
import useStableCallback from './useStableCallback';
import useToast from './useToast';
import useToolInputs from './useToolInputs';

/** Returns the Conduit fill form, its cross-section and its cable actions. */
const useConduitFill = () => {
  const {showToast} = useToast();
  const [inputs, changeInputs] = useToolInputs('conduitFill');
  const evaluation = evaluateConduitFillForm(inputs);
  const {boreMm} = evaluation.conduit;
  const layout = useMemo(
    () => layOutCables(boreMm, resolveCables(inputs.cables)),
    [boreMm, inputs.cables],
  );

  // Undo runs after later edits, so it must not use an earlier render's inputs.
  const addToCables = useStableCallback(cable =>
    changeInputs({cables: addCable(inputs.cables, cable)}),
  );

  const changeCount = (index, count) =>
    changeInputs({
      cables: inputs.cables.map((cable, cableIndex) =>
        cableIndex === index ? {...cable, count} : cable,
      ),
    });

  const removeCable = index => {
    const removed = inputs.cables[index];
    changeInputs({cables: inputs.cables.filter(cable => cable !== removed)});
    showToast({
      message: `Removed ${evaluation.cables[index].name}`,
      actionLabel: 'Undo',
      onAction: () => addToCables(removed),
    });
  };

  return {
    ...evaluation,
    inputs,
    layout,
    changeInputs,
    addToCables,
    changeCount,
    removeCable,
  };
};

export default useConduitFill;
