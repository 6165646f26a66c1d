import {spawnSync} from 'node:child_process';
import path from 'node:path';
import which from 'which';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export const exitWithMessage = message => {
  console.error(message);
  process.exit(1);
};

/** Returns the path of the server's Python, or exits saying what to install. */
export const findPython = () => {
  if (!which.sync('poetry', {nothrow: true})) {
    exitWithMessage(
      'Poetry is missing: install it with `pipx install poetry`, then run `poetry -C server install`.',
    );
  }
  const {status, stdout} = spawnSync(
    'poetry',
    ['run', 'python', '-c', 'import flask_smorest, sys; print(sys.executable)'],
    {cwd: SERVER_DIRECTORY, encoding: 'utf8'},
  );
  if (status !== 0) {
    exitWithMessage(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
  return stdout.trim();
};

/** Runs the server's Python to completion, and exits with its code on failure. */
export const runPython = (pythonArguments, options) => {
  const {status} = spawnSync(findPython(), pythonArguments, {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
};
