import {runPython, SERVER_DIRECTORY} from './runPython.mjs';

// Runs in the caller's directory, so that relative file arguments resolve there.
runPython(['-P', '-m', 'flask', '--app', 'dev.app', ...process.argv.slice(2)], {
  cwd: process.env.INIT_CWD,
  env: {...process.env, PYTHONPATH: SERVER_DIRECTORY},
});
