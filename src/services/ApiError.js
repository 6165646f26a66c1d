const FALLBACK_MESSAGES = {
  network: "Couldn't connect. Check your signal and try again.",
  timeout: 'This is taking too long. Check your signal and try again.',
  response: 'Something went wrong at our end. Try again in a moment.',
  payload: 'Something went wrong at our end. Try again in a moment.',
};

/** The rejection of every API call. `message` is fit to show to the user. */
class ApiError extends Error {
  /**
   * @param {'network' | 'timeout' | 'response' | 'payload'} kind
   * @param {{status?: number, body?: import('./apiTypes').Error}} response
   */
  constructor(kind, {status = null, body} = {}) {
    super(body?.message ?? FALLBACK_MESSAGES[kind]);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = body?.code ?? null;
    this.fields = body?.fields ?? {};
  }

  /** True if the API itself answered 4xx, so the request changed nothing. */
  get isRefusal() {
    return this.code !== null && this.status >= 400 && this.status < 500;
  }
}

export default ApiError;
