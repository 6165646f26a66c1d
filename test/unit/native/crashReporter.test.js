jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

/** Imports the adapter anew, because it reads the Firebase apps on import. */
const loadAdapter = firebaseApps => {
  jest.resetModules();
  require('@react-native-firebase/app').getApps.mockReturnValue(firebaseApps);
  return {
    library: require('@react-native-firebase/crashlytics'),
    crashReporter: require('~native/crashReporter').crashReporter,
  };
};

describe('without Firebase settings', () => {
  it('never calls Crashlytics', async () => {
    const {crashReporter, library} = loadAdapter([]);

    await crashReporter.setUserId('7');
    await crashReporter.recordError(new Error('Render failed'));

    expect(library.getCrashlytics).not.toHaveBeenCalled();
    expect(library.setUserId).not.toHaveBeenCalled();
    expect(library.recordError).not.toHaveBeenCalled();
  });
});

describe('with Firebase settings', () => {
  let crashReporter;
  let library;

  const getRecordedError = () => library.recordError.mock.lastCall[1];

  beforeEach(() => {
    ({crashReporter, library} = loadAdapter([{name: '[DEFAULT]'}]));
  });

  it('installs the global error handlers on import', () => {
    expect(library.getCrashlytics).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['7', '7'],
    [null, ''],
  ])('sends the user id %p as %p', async (userId, expectedValue) => {
    await crashReporter.setUserId(userId);

    expect(library.setUserId).toHaveBeenCalledWith(
      'crashlytics',
      expectedValue,
    );
  });

  it('records the message and the stack of an error', async () => {
    const error = new TypeError('total is undefined');

    await crashReporter.recordError(error);

    expect(getRecordedError().message).toBe('total is undefined');
    expect(getRecordedError().stack).toBe(error.stack);
  });

  it('drops the request and the response of an API error', async () => {
    const error = Object.assign(new Error('Request failed'), {
      config: {headers: {Authorization: 'Bearer abc'}},
      response: {data: {balance: '120.00'}},
    });

    await crashReporter.recordError(error);

    expect(Object.getOwnPropertyNames(getRecordedError()).sort()).toEqual([
      'message',
      'stack',
    ]);
  });

  it('records only the type of a thrown value that is not an error', async () => {
    await crashReporter.recordError({token: 'abc'});

    expect(getRecordedError().message).toBe(
      'A value of type object was thrown',
    );
  });

  it('resolves when Crashlytics fails', async () => {
    library.setUserId.mockRejectedValue(new Error('Unavailable'));

    await expect(crashReporter.setUserId('7')).resolves.toBeUndefined();
  });
});
