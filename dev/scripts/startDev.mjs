import {findPython, SERVER_DIRECTORY} from './runPython.mjs';
import {readDemoLogins, startProcesses} from './startProcesses.mjs';

const describeLogin = ({email, description, accountNumber, linkCode}) =>
  `  ${email.padEnd(26)}${description} (account ${accountNumber}, link code ${linkCode})`;

startProcesses(
  {command: `"${findPython()}" -m dev.serve`, cwd: SERVER_DIRECTORY},
  [
    'Demo logins (the code appears here and under Mail in the preview):',
    ...readDemoLogins().map(describeLogin),
  ],
);
