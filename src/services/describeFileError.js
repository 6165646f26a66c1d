import ApiError from './ApiError';

/** The messages of the file system and the share sheet are not fit to show. */
const describeFileError = error =>
  error instanceof ApiError
    ? error.message
    : "Couldn't share the file. Check that this phone has free storage, then try again.";

export default describeFileError;
