import {fileURLToPath} from 'node:url';
import createFakeServer from './createFakeServer.mjs';

const port = Number(process.env.API_PORT ?? 8000);
const imageDirectory = fileURLToPath(
  new URL('../demo/images', import.meta.url),
);

createFakeServer({imageDirectory}).listen(port, '127.0.0.1', () =>
  console.log(`Fake API listening on http://127.0.0.1:${port}`),
);
