import {countCsvRows} from '~domain/csv';
import ApiError from './ApiError';

// A whole catalogue takes longer than the client's timeout, so only a pause in
// the data ends an export.
const IDLE_TIMEOUT_MS = 15000;

const parseErrorBody = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** The client resolves to the body alone, and the row count is a header. */
const transformResponse = (text, headers, status) =>
  status >= 300
    ? parseErrorBody(text)
    : {status, text, rowCount: Number(headers.get('X-Row-Count') ?? NaN)};

/**
 * Downloads the export `type`, catalogue or invoices. Resolves to
 * `{text, rowCount}`, or to null if there are no rows. `abortController`
 * cancels it, and `onProgress` receives the number of bytes so far.
 */
export const fetchExport = async (
  api,
  {type, params},
  {abortController, onProgress},
) => {
  let idleTimer;
  const restartIdleTimer = () => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => abortController.abort(), IDLE_TIMEOUT_MS);
  };

  restartIdleTimer();
  const {status, text, rowCount} = await api
    .get(`/exports/${type}`, {
      params,
      responseType: 'text',
      signal: abortController.signal,
      timeout: 0,
      transformResponse,
      onDownloadProgress: ({loaded}) => {
        restartIdleTimer();
        onProgress(loaded);
      },
    })
    .finally(() => clearTimeout(idleTimer));

  if (status === 204) {
    return null;
  }
  if (countCsvRows(text) !== rowCount) {
    throw new ApiError('payload', {
      body: {message: "The export didn't arrive in full. Try again."},
    });
  }
  return {text, rowCount};
};
