import { createAccount } from './support/clients';
import { importDirectory, PARS, searchCourses } from './support/courses';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let account;

const BLACK = 'Black At Larkfield State Park Golf Course';
const RED = 'Red At Larkfield State Park Golf Course';

beforeAll(async () => {
  account = await createAccount(server, 'Alex');
  await importDirectory(server, [
    { name: BLACK, city: 'Farmington', latitude: 40.74, longitude: -73.45 },
    { name: RED, city: 'Farmington', latitude: 40.84, longitude: -73.45 },
    { name: 'Cañón Verde Golf Links', city: 'San José', state: 'CA' },
    { name: 'St. Brendan’s Country Club' },
    { name: 'Oakmoor Club' },
    { name: 'Royal Oak Golf And Country Club' },
    { name: 'Date Line West', latitude: -17, longitude: 179.9 },
    { name: 'Date Line East', latitude: -17, longitude: -179 },
    { name: 'Often Listed', latitude: 30, longitude: -90, pars: PARS.with(0, null) },
    { name: 'Often Listed', latitude: 30.01, longitude: -90 },
    { name: 'Often Listed', latitude: 30, longitude: -90, state: 'AK' },
    { name: 'Common Name', latitude: 31, longitude: -90 },
    { name: 'Common Name', latitude: 32, longitude: -90 },
    { name: 'Two Layouts', pars: PARS.with(0, 3) },
    { name: 'Two Layouts' },
  ]);
});

async function searchNames(text) {
  return (await searchCourses(account, text)).map((course) => course.name);
}

test.each([
  ['words in any order', 'larkfield black', BLACK],
  ['the beginning of a word', 'black lark', BLACK],
  ['the town', 'red farmington', RED],
  ['no accents', 'CANON verde san jose', 'Cañón Verde Golf Links'],
  ['generic words that the name lacks', 'the cañón verde golf course', 'Cañón Verde Golf Links'],
  ['an abbreviation written out', "saint brendan's", 'St. Brendan’s Country Club'],
  ['a missing letter', 'larkfeld black', BLACK],
  ['an extra letter', 'larkfield blacck', BLACK],
  ['a wrong letter', 'larcfield black', BLACK],
  ['swapped letters', 'larkfeild balck', BLACK],
  ['a stray space', 'lark field black', BLACK],
  ['a missing space', 'black statepark', BLACK],
  ['query operators as plain text', "black & (larkfield:* | !'", BLACK],
])('search accepts %s', async (_description, text, expectedName) => {
  expect(await searchNames(text)).toEqual([expectedName]);
});

test.each(['', '⛳', '%', 'zzzzzz'])('"%s" finds nothing', async (text) => {
  expect(await searchNames(text)).toEqual([]);
});

test('a whole word ranks above the beginning of a word', async () => {
  expect(await searchNames('oak')).toEqual(['Royal Oak Golf And Country Club', 'Oakmoor Club']);
});

test('a repeated course appears once, with its most frequent state and fullest card', async () => {
  expect(await searchCourses(account, 'often listed')).toMatchObject([{ region: 'NY', knownCard: { pars: PARS } }]);
});

test('courses with one name in two places both appear', async () => {
  expect(await searchNames('common name')).toHaveLength(2);
});

test('courses with one name and different pars both appear', async () => {
  expect(await searchNames('two layouts')).toHaveLength(2);
});

test('nearby courses are sorted by distance', async () => {
  const [first, second] = (await account.post('/courses/nearby', { latitude: 40.94, longitude: -73.45 })).body.courses;
  expect(first).toMatchObject({ name: RED, distanceKm: expect.closeTo(11.1, 1) });
  expect(second).toMatchObject({ name: BLACK, distanceKm: expect.closeTo(22.2, 1) });
});

test('distance is measured across the date line', async () => {
  const { body } = await account.post('/courses/nearby', { latitude: -17, longitude: -179.9 });
  expect(body.courses[0].name).toBe('Date Line West');
});

test('an impossible position is refused', async () => {
  expect((await account.post('/courses/nearby', { latitude: 91, longitude: 0 })).status).toBe(400);
});

test('a position within a rounding error of zero is accepted', async () => {
  expect((await account.post('/courses/nearby', { latitude: 89.999999, longitude: 1e-320 })).status).toBe(200);
});
