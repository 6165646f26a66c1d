import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';

// Firebase has no app in a build without its settings file. getCrashlytics()
// installs the handlers for uncaught errors, so it runs at start-up.
const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

/** Calls `report` if Firebase is configured, and drops a report that fails. */
const sendReport = async report => {
  try {
    if (crashlytics) {
      await report();
    }
  } catch {
    // Callers are error handlers, which a second error would interrupt.
  }
};

/** Drops all other properties: an axios error holds the token and the bodies. */
const copyMessageAndStack = error =>
  error instanceof Error
    ? Object.assign(new Error(error.message), {stack: error.stack})
    : new Error(`A value of type ${typeof error} was thrown`);

export const crashReporter = {
  setUserId: userId => sendReport(() => setUserId(crashlytics, userId ?? '')),

  recordError: error =>
    sendReport(() => recordError(crashlytics, copyMessageAndStack(error))),
};
