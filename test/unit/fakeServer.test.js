import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {once} from 'node:events';
import createFakeServer from '../../dev/fake-server/createFakeServer.mjs';
import {matchesPath, ROUTES} from '../../dev/fake-server/routes.mjs';
import openApi from '../../server/openapi.json';

const OPERATIONS = Object.entries(openApi.paths).flatMap(
  ([path, {parameters, ...operations}]) =>
    Object.entries(operations).map(([method, {responses}]) => ({
      method: method.toUpperCase(),
      path,
      responses,
    })),
);

// Ajv accepts `nullable` only beside `type`, and ignores unknown keys by default.
const toStrictSchema = (_key, schema) => {
  if (schema?.anyOf) {
    return {anyOf: [{type: 'null'}, schema.anyOf.find(({$ref}) => $ref)]};
  }
  return schema?.properties ? {...schema, additionalProperties: false} : schema;
};
const components = JSON.parse(
  JSON.stringify(openApi.components),
  toStrictSchema,
);
const ajv = addFormats(new Ajv({strict: false}));

const getSchemaErrors = (schema, body) =>
  ajv.validate({...schema, components}, body) ? [] : ajv.errors;

/** A literal path wins over a template, as /orders/delivery-addresses does. */
const findOperation = ({method, path}) => {
  const matches = OPERATIONS.filter(
    operation =>
      operation.method === method && matchesPath(operation.path, path),
  );
  return matches.find(operation => operation.path === path) ?? matches[0];
};

let server;

const sendRequest = (method, path) =>
  fetch(`http://127.0.0.1:${server.address().port}${path}`, {method});

beforeEach(async () => {
  server = createFakeServer({imageDirectory: 'dev/demo/images'});
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('the fake server', () => {
  it('has a fixture for every operation of openapi.json', () => {
    const coveredOperations = ROUTES.map(findOperation);

    expect(
      OPERATIONS.filter(operation => !coveredOperations.includes(operation)),
    ).toEqual([]);
  });

  it.each(ROUTES)('answers $method $path as documented', async route => {
    const response = await sendRequest(
      route.method,
      route.path.replace(/\{\w+\}/, '1'),
    );

    const {content = {}} = findOperation(route).responses[response.status];
    const contentType = response.headers.get('Content-Type');
    const errors =
      contentType === 'application/json'
        ? getSchemaErrors(content[contentType].schema, await response.json())
        : [];
    expect(contentType).toBe(Object.keys(content)[0] ?? null);
    expect(errors).toEqual([]);
  });

  it.each([
    ['fail', 500],
    ['unauthorized', 401],
    ['forbidden', 403],
    ['invalid', 422],
  ])('answers with the API error body in mode %s', async (mode, status) => {
    await sendRequest('PUT', `/dev/mode/${mode}`);

    const response = await sendRequest('POST', '/orders');

    const schema = {$ref: '#/components/schemas/Error'};
    expect(response.status).toBe(status);
    expect(getSchemaErrors(schema, await response.json())).toEqual([]);
  });

  it('does not block other requests in mode delay', async () => {
    await sendRequest('PUT', '/dev/mode/delay');
    const delayedResponse = sendRequest('GET', '/account');

    const firstResponse = await Promise.race([
      delayedResponse,
      sendRequest('GET', '/dev/mode').then(() =>
        sendRequest('GET', '/dev/mode'),
      ),
    ]);

    expect(firstResponse.url).toContain('/dev/mode');
    expect((await delayedResponse).status).toBe(200);
  });

  it('keeps its mode when asked for an unknown one', async () => {
    await sendRequest('PUT', '/dev/mode/unknown');

    const response = await sendRequest('GET', '/dev/mode');

    expect(await response.json()).toEqual({mode: 'normal'});
  });
});
