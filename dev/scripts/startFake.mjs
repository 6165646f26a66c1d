import {startProcesses} from './startProcesses.mjs';

// Vite passes this to the preview's panel, which then shows the mode switch.
process.env.VITE_IS_FAKE_SERVER = 'true';

startProcesses({command: 'node dev/fake-server/serve.mjs'}, [
  'Fake server: any email address and any 6-digit code sign in.',
]);
