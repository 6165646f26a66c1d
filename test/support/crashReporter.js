/** Creates a crash reporter that sends nothing and records its calls. */
const createCrashReporter = () => ({
  setUserId: jest.fn(),
  recordError: jest.fn(),
});

export default createCrashReporter;
