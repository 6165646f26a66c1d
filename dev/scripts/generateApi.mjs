import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {exitWithMessage, ROOT_DIRECTORY, runPython} from './runPython.mjs';

// Writes openapi.json and apiTypes.d.ts. With --check, fails if either is stale.
const isCheck = process.argv.includes('--check');
const committedPath = path.join(ROOT_DIRECTORY, 'server/openapi.json');
const outputPath = isCheck
  ? path.join(ROOT_DIRECTORY, 'build/openapi.json')
  : committedPath;

fs.mkdirSync(path.dirname(outputPath), {recursive: true});
runPython(['-m', 'dev.write_openapi', outputPath]);

if (!fs.readFileSync(outputPath).equals(fs.readFileSync(committedPath))) {
  exitWithMessage('server/openapi.json is stale: run `npm run generate:api`.');
}

const {status} = spawnSync(
  'openapi-typescript',
  [
    committedPath,
    '--output=src/services/apiTypes.d.ts',
    '--root-types',
    '--root-types-no-schema-prefix',
    ...(isCheck ? ['--check'] : []),
  ],
  {cwd: ROOT_DIRECTORY, stdio: 'inherit'},
);
process.exit(status ?? 1);
