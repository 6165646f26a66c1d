import useSessionEffects from '~hooks/useSessionEffects';

/** Runs the hooks that must be active whichever screen is open. */
const BackgroundTasks = () => {
  useSessionEffects();
  return null;
};

export default BackgroundTasks;
