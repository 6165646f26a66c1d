const buildError = (status, code, message, fields = {}) => ({
  status,
  contentType: 'application/json',
  body: {code, message, fields},
});

/** Each mode answers after `delayMs`, with `getReply(route)` or else the fixture. */
export const MODES = {
  normal: {label: 'Answer at once'},
  delay: {label: 'Delay by 3 s', delayMs: 3000},
  timeout: {label: 'Delay past the 15 s timeout', delayMs: 20000},
  fail: {
    label: 'Fail (500)',
    getReply: () =>
      buildError(
        500,
        'internal_server_error',
        'Something went wrong. Please try again.',
      ),
  },
  unauthorized: {
    label: 'Refuse: signed out (401)',
    getReply: () => buildError(401, 'unauthorized', 'Sign in to continue'),
  },
  forbidden: {
    label: 'Refuse: over the credit limit (403)',
    getReply: () =>
      buildError(
        403,
        'credit_exceeded',
        'Exceeds available credit – contact your branch',
      ),
  },
  invalid: {
    label: 'Refuse: invalid field (422)',
    getReply: ({invalidField}) =>
      buildError(
        422,
        'invalid_input',
        'Check the details and try again',
        invalidField && {[invalidField]: 'Check this and try again'},
      ),
  },
};
