import {countCsvRows} from '~domain/csv';
import createIdleTimer from '~utils/createIdleTimer';
import {REQUEST_TIMEOUT_MS} from './apiClient';
import ApiError from './ApiError';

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
  // A whole catalogue outlasts the request timeout, so it limits idle time only.
  const idleTimer = createIdleTimer(REQUEST_TIMEOUT_MS, () =>
    abortController.abort(),
  );
  const {status, text, rowCount} = await api
    .get(`/exports/${type}`, {
      params,
      responseType: 'text',
      signal: abortController.signal,
      timeout: 0,
      transformResponse,
      onDownloadProgress: ({loaded}) => {
        idleTimer.restart();
        onProgress(loaded);
      },
    })
    .finally(idleTimer.stop);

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
