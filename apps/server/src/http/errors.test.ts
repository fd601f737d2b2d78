import { ApiError, ENDPOINTS, sendRequest, type Endpoint } from '@money-quests/api';
import { COURSE } from '@money-quests/course';
import { listActivities } from '@money-quests/rules/content';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { createLearner, simulateAttempt, startTestServer } from '../../test/index.ts';
import { MAX_BODY_BYTES } from './app.ts';

const SEED = 20270108;

const server = await startTestServer();
afterAll(() => server.close());
const learner = await createLearner(server);
const group = await learner.client.createGroup({ body: { name: 'Club' } });

/** Values that get a request past its lookups, by property name. */
const KNOWN_VALUES: Record<string, unknown> = {
  activityId: listActivities(COURSE)[0]!.id,
  code: group.joinCode,
  groupId: group.id,
  memberId: learner.id,
  misconceptionId: COURSE.misconceptions[0]!.id,
  nickname: learner.nickname,
  revision: 1,
};

const malformedValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom<unknown>(
    undefined,
    null,
    '',
    'a\u0000b',
    '\ud800',
    "'; --",
    'constructor',
    'x'.repeat(5000),
    -1,
    2 ** 31,
    1e308,
    '0000-01-01T00:00:00.000Z',
    '2027-02-30',
    { toString: null, constructor: null },
  ),
);

function generateValue(schema: z.core.JSONSchema.JSONSchema): fc.Arbitrary<unknown> {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(generateValue));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'email') return fc.emailAddress();
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  if (schema.type === 'string') return fc.string({ minLength: schema.minLength, unit: 'binary' });
  if (schema.type === 'integer') return fc.integer({ min: schema.minimum, max: schema.maximum });
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'array') return fc.array(generateValue(schema.items as typeof schema));
  if (!schema.properties) return malformedValue;
  const properties = Object.entries(schema.properties).map(([name, property]) => {
    const generated = generateValue(property as typeof schema);
    const known = name in KNOWN_VALUES ? fc.constant(KNOWN_VALUES[name]) : generated;
    return [name, corruptSometimes(fc.oneof(generated, known))];
  });
  return fc.record(Object.fromEntries(properties));
}

function corruptSometimes(arbitrary: fc.Arbitrary<unknown>) {
  return fc.oneof({ arbitrary, weight: 3 }, { arbitrary: malformedValue, weight: 1 });
}

function generatePart(schema: z.ZodType) {
  return generateValue(z.toJSONSchema(schema, { io: 'input' }));
}

function generateUrlPart(schema: z.ZodType = z.object({})) {
  const convertToText = (value: unknown) =>
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
  return generatePart(schema).map((part) =>
    Object.fromEntries(
      Object.entries(part as object).map(([name, value]) => [name, convertToText(value)]),
    ),
  );
}

/** Also fails on a TransportError, which means that the response broke the API's contract. */
async function expectNoServerError(response: Promise<unknown>) {
  await response.catch((error) => {
    expect(error).toBeInstanceOf(ApiError);
    expect(error.status).toBeLessThan(500);
  });
}

const endpointsWithInput = Object.entries<Endpoint>(ENDPOINTS).filter(
  ([, { params, query, body }]) => params ?? query ?? body,
);

test.each(endpointsWithInput)('malformed requests to %s give no 5xx', async (_name, endpoint) => {
  const request = fc.record({
    params: generateUrlPart(endpoint.params),
    query: generateUrlPart(endpoint.query),
    body: endpoint.body ? corruptSometimes(generatePart(endpoint.body)) : fc.constant(undefined),
  });
  const options = { baseUrl: server.url, fetch };
  await fc.assert(
    fc.asyncProperty(request, (parts) =>
      expectNoServerError(sendRequest(options, endpoint, parts, learner.accessToken)),
    ),
    { seed: SEED, numRuns: 60 },
  );
});

test.each(listActivities(COURSE))('malformed moves in $id give no 5xx', async (activity) => {
  const attempt = simulateAttempt(activity, { strategy: 'random' });
  await fc.assert(
    fc.asyncProperty(fc.nat(), malformedValue, async (index, value) => {
      const moves = structuredClone(attempt.moves);
      const stepMoves = moves[index % moves.length]!;
      const move = Object(stepMoves[index % stepMoves.length]);
      const keys = Object.keys(move);
      stepMoves[index % stepMoves.length] = { ...move, [keys[index % keys.length]!]: value };
      await expectNoServerError(learner.client.pushAttempt({ body: { ...attempt, moves } }));
    }),
    { seed: SEED, numRuns: 10 },
  );
});

test.each([
  ['truncated JSON', 'application/json', '{"nickname":', 'invalid_request'],
  ['an empty body', 'application/json', '', 'invalid_request'],
  ['a __proto__ key', 'application/json', '{"__proto__":{}}', 'invalid_request'],
  ['a form body', 'application/x-www-form-urlencoded', 'pin=1', 'invalid_request'],
  ['an oversized body', 'application/json', ' '.repeat(MAX_BODY_BYTES + 1), 'payload_too_large'],
])('%s is rejected with an error code', async (_description, contentType, body, code) => {
  const headers = { 'content-type': contentType };
  const response = await fetch(`${server.url}/auth/learner/login`, {
    method: 'POST',
    headers,
    body,
  });
  expect(await response.json()).toMatchObject({ code });
});

test.each([
  ['/api/unknown', 'not_found'],
  ['/api/groups/%ff/members', 'invalid_request'],
])('GET %s fails with %s', async (path, code) => {
  expect(await (await fetch(server.url + path)).json()).toMatchObject({ code });
});
