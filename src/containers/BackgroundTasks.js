import useBackgroundProductSync from '~hooks/useBackgroundProductSync';
import {useBackgroundListSync} from '~hooks/useListSync';
import useSessionEffects from '~hooks/useSessionEffects';

/** Runs the hooks that must be active whichever screen is open. */
const BackgroundTasks = () => {
  useSessionEffects();
  useBackgroundListSync();
  useBackgroundProductSync();
  return null;
};

export default BackgroundTasks;
