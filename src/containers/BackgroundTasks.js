import useBackgroundProductSync from '~hooks/useBackgroundProductSync';
import useListRefusalToast from '~hooks/useListRefusalToast';
import {useBackgroundListSync} from '~hooks/useListSync';
import useSessionEffects from '~hooks/useSessionEffects';

/** Runs the hooks that must be active whichever screen is open. */
const BackgroundTasks = () => {
  useSessionEffects();
  useBackgroundListSync();
  useListRefusalToast();
  useBackgroundProductSync();
  return null;
};

export default BackgroundTasks;
