/** Starts a timer that calls `onTimeout` after `timeoutMs` without a restart. */
const createIdleTimer = (timeoutMs, onTimeout) => {
  let timer = setTimeout(onTimeout, timeoutMs);

  return {
    restart: () => {
      clearTimeout(timer);
      timer = setTimeout(onTimeout, timeoutMs);
    },
    stop: () => clearTimeout(timer),
  };
};

export default createIdleTimer;
