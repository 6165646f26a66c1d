import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {MODES} from './modes.mjs';
import {matchesPath, ROUTES} from './routes.mjs';

// The data is fixed and public, so any origin may read it.
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Expose-Headers': '*',
};

const buildJsonReply = (status, body) => ({
  status,
  contentType: 'application/json',
  body,
});

const NOT_FOUND = buildJsonReply(404, {
  code: 'not_found',
  message: "We couldn't find that",
  fields: {},
});

const sendReply = (response, {status, contentType, headers, body}) => {
  response.writeHead(status, {
    ...CORS_HEADERS,
    ...(body && {'Content-Type': contentType}),
    ...headers,
  });
  response.end(
    contentType === 'application/json' ? JSON.stringify(body) : body,
  );
};

/**
 * Returns an HTTP server that answers every API route with a fixture.
 * `PUT /dev/mode/NAME` switches to one of MODES, and `GET /dev/mode` reads it.
 */
const createFakeServer = ({imageDirectory}) => {
  let modeName = 'normal';

  const getDevReply = async (method, pathname) => {
    const name = path.basename(pathname);
    if (matchesPath('/dev/images/{name}', pathname)) {
      return fs.readFile(path.join(imageDirectory, name)).then(
        body => ({status: 200, contentType: 'image/png', body}),
        () => NOT_FOUND,
      );
    }
    if (
      method === 'PUT' &&
      pathname === `/dev/mode/${name}` &&
      Object.hasOwn(MODES, name)
    ) {
      modeName = name;
    } else if (pathname !== '/dev/mode') {
      return NOT_FOUND;
    }
    return buildJsonReply(200, {mode: modeName});
  };

  const getReply = async ({method, url}) => {
    const [pathname] = url.split('?');
    if (method === 'OPTIONS') {
      return {status: 204};
    }
    if (pathname.startsWith('/dev/')) {
      return getDevReply(method, pathname);
    }
    const route = ROUTES.find(
      candidate =>
        candidate.method === method && matchesPath(candidate.path, pathname),
    );
    const mode = MODES[modeName];
    await sleep(mode.delayMs ?? 0);
    return route ? (mode.getReply?.(route) ?? route) : NOT_FOUND;
  };

  return http.createServer(async (request, response) =>
    sendReply(response, await getReply(request)),
  );
};

export default createFakeServer;
