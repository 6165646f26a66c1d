import axios from 'axios';
import ApiError from './ApiError';
import {getPayloadSchema} from './payloadSchemas';

export const REQUEST_TIMEOUT_MS = 15000;

const validatePayload = (payload, schemaName) =>
  getPayloadSchema(schemaName).required().validate(payload, {convert: false})
    .error;

/** A proxy or a captive portal can answer with any body, which is ignored. */
const createResponseError = (status, body) =>
  new ApiError('response', {
    status,
    body: validatePayload(body, 'Error') ? undefined : body,
  });

const createApiError = ({response, code}) => {
  if (response) {
    return createResponseError(response.status, response.data);
  }
  return new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'network');
};

/**
 * Creates the app's one HTTP client. Its methods take axios options plus
 * `schemaName`, the OpenAPI schema that the response must match. They resolve
 * to the response body and reject with an ApiError.
 */
const createApiClient = ({
  baseUrl,
  getToken,
  onUnauthorized,
  onAccountNotLinked,
  onInvalidPayload,
}) => {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });

  const createHeaders = token =>
    token ? {Authorization: `Bearer ${token}`} : {};

  /** A late refusal of an earlier token says nothing about the current one. */
  const reportRefusal = (error, token) => {
    if (!token || token !== getToken() || !error.isRefusal) {
      return;
    }
    if (error.status === 401) {
      onUnauthorized();
    } else if (error.code === 'account_not_linked') {
      onAccountNotLinked();
    }
  };

  const sendRequest = async ({schemaName, ...options}) => {
    const token = getToken();
    const {data} = await http
      .request({...options, headers: createHeaders(token)})
      .catch(cause => {
        const error = createApiError(cause);
        reportRefusal(error, token);
        throw error;
      });

    const validationError = schemaName && validatePayload(data, schemaName);
    if (validationError) {
      // The path names the field without its value, which may be personal.
      const path = validationError.details[0].path.join('.');
      onInvalidPayload(new Error(`Invalid ${schemaName} payload at "${path}"`));
      throw new ApiError('payload');
    }
    return data;
  };

  return {
    get: (url, options) => sendRequest({method: 'get', url, ...options}),
    delete: (url, options) => sendRequest({method: 'delete', url, ...options}),
    post: (url, data, options) =>
      sendRequest({method: 'post', url, data, ...options}),
    put: (url, data, options) =>
      sendRequest({method: 'put', url, data, ...options}),
    /** Returns the options of an authenticated download by the files adapter. */
    getDownloadOptions: path => ({
      url: baseUrl + path,
      headers: createHeaders(getToken()),
      timeoutMs: REQUEST_TIMEOUT_MS,
    }),
  };
};

export default createApiClient;
