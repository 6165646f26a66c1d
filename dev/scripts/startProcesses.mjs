import concurrently from 'concurrently';
import fs from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {ROOT_DIRECTORY} from './runPython.mjs';

const POLL_INTERVAL_MS = 250;

const API_PORT = process.env.API_PORT ?? '8000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5173';

const waitForUrl = async url => {
  while (!(await fetch(url).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
};

const printSummary = loginLines =>
  console.log(
    [
      '',
      `Ferrule preview: http://localhost:${PREVIEW_PORT}`,
      ...loginLines,
      'Ctrl-C stops everything.',
      '',
    ].join('\n'),
  );

export const readDemoLogins = () =>
  JSON.parse(
    fs.readFileSync(path.join(ROOT_DIRECTORY, 'dev/demo/logins.json'), 'utf8'),
  );

/**
 * Runs `apiCommand`, the preview and (unless --no-metro) Metro until one exits
 * or the user interrupts. Prints `loginLines` once the first two answer.
 */
export const startProcesses = (apiCommand, loginLines) => {
  const commands = [
    {name: 'api', ...apiCommand},
    {name: 'preview', command: 'vite dev/preview --logLevel warn'},
  ];
  if (!process.argv.includes('--no-metro')) {
    commands.push({name: 'metro', command: 'npm start --silent'});
  }

  const {result} = concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    raw: true,
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  Promise.all([
    waitForUrl(`http://127.0.0.1:${API_PORT}/health`),
    waitForUrl(`http://localhost:${PREVIEW_PORT}`),
  ]).then(() => printSummary(loginLines));
};
