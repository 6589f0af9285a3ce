import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createAccount } from './support/clients';
import { createCourseEdit, HOLE_HANDICAPS, importDirectory, PARS } from './support/courses';
import { setUpTestServer } from './support/test-server';

const BLUE_TEE = { tee_name: 'Blue', gender: 'Male', course_rating: 72.3, slope: 130, par: 72 };
const HOLES = PARS.map((par, index) => ({ number: index + 1, par, handicap_index: HOLE_HANDICAPS[index] }));
const FULL_REPLY = { status: 200, body: { tees: [BLUE_TEE], holes_data: HOLES } };

let account, id, requests;
/** Null leaves the request unanswered. */
let reply;

const mockService = createServer((request, response) => {
  requests.push(request);
  if (reply) response.writeHead(reply.status).end(JSON.stringify(reply.body));
});
const server = setUpTestServer(async () => {
  await once(mockService.listen(0, '127.0.0.1'), 'listening');
  return {
    environment: {
      COURSE_SERVICE_URL: `http://127.0.0.1:${mockService.address().port}`,
      COURSE_SERVICE_KEY: 'test-key',
    },
  };
});

beforeAll(async () => void (account = await createAccount(server, 'Alex')));
afterAll(() => mockService.close().closeAllConnections());
beforeEach(async () => {
  id = randomUUID();
  requests = [];
  reply = FULL_REPLY;
  await importDirectory(server, [{ id, pars: PARS.with(0, null) }]);
});

const fetchCourse = async () => (await account.get(`/courses/${id}`)).body;

test('tees are fetched once and kept', async () => {
  await fetchCourse();
  expect((await fetchCourse()).tees).toMatchObject([{ name: 'Blue', rating: 72.3, slope: 130, pars: PARS }]);
  expect(requests.map((request) => [request.url, request.headers.authorization])).toEqual([
    [`/api/v1/courses/${id}`, 'Bearer test-key'],
  ]);
});

test('the directory fills gaps in the service’s card', async () => {
  reply = { status: 200, body: { tees: [BLUE_TEE], holes_data: [HOLES[0], null, { number: 2, par: null }] } };
  expect((await fetchCourse()).tees[0].pars).toEqual(PARS);
});

test.each([
  ['a null slope', { slope: null }, { rating: 72.3, slope: null }],
  ['an illegal rating', { course_rating: 0 }, { rating: null, slope: 130 }],
  ['a par other than the card’s', { gender: 'Female', par: 74 }, { name: 'Blue (women)', pars: Array(18).fill(null) }],
])('a tee with %s is unfinished', async (_description, changes, expectedTee) => {
  reply = { status: 200, body: { tees: [{ ...BLUE_TEE, ...changes }], holes_data: HOLES } };
  expect(await fetchCourse()).toMatchObject({ tees: [], unfinishedTees: [expectedTee] });
});

test.each([
  ['404', { status: 404, body: {} }],
  ['null fields', { status: 200, body: { tees: null, holes_data: null } }],
])('after %s the course is not requested again', async (_description, emptyReply) => {
  reply = emptyReply;
  await fetchCourse();
  server.clock.advanceTime({ days: 1 });
  expect((await fetchCourse()).tees).toEqual([]);
  expect(requests).toHaveLength(1);
});

test.each([
  ['429', { status: 429, body: {} }],
  ['a malformed body', { status: 200, body: 'maintenance' }],
  ['a timeout', null],
])('after %s the course opens without tees, and is requested again later', async (_description, failedReply) => {
  reply = failedReply;
  expect((await fetchCourse()).tees).toEqual([]);
  reply = FULL_REPLY;
  expect((await fetchCourse()).tees).toEqual([]);
  server.clock.advanceTime({ minutes: 6 });
  expect((await fetchCourse()).tees).toHaveLength(1);
});

test('a user’s own course is never sent to the service', async () => {
  id = randomUUID();
  await account.put(`/courses/${id}`, createCourseEdit());
  await fetchCourse();
  expect(requests).toEqual([]);
});
