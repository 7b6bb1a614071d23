import assert from 'node:assert/strict';
import { test } from 'node:test';
import { visitor } from './support/world';

const readPaths = async () => (await visitor.get('/openapi.json')).body.paths;

test('OpenAPI lists every call with the credential that it needs', async () => {
  const calls = Object.entries(await readPaths()).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security = [] }]) =>
      [method, path, ...security.flatMap(Object.keys)].join(' '),
    ),
  );
  assert.deepEqual(calls.toSorted(), [
    'delete /account athleteToken',
    'delete /links/{coachId} athleteToken',
    'get /coach/athletes coachKey',
    'get /coach/shared coachKey',
    'get /health',
    'get /links athleteToken',
    'get /links/{coachId}/copies athleteToken',
    'get /plans athleteToken',
    'patch /links/{coachId} athleteToken',
    'post /auth/request',
    'post /auth/verify',
    'post /coach/athletes/{athleteId}/plans coachKey',
    'post /coach/invites coachKey',
    'post /join athleteToken',
    'post /shared athleteToken',
  ]);
});

test("OpenAPI carries the shared schemas' rules", async () => {
  const { requestBody } = (await readPaths())['/coach/athletes/{athleteId}/plans'].post;
  const planItem = requestBody.content['application/json'].schema.properties.items.items;
  assert.deepEqual(planItem.required, ['name', 'sets']);
  assert.equal(planItem.properties.sets.maximum, 100);
});
