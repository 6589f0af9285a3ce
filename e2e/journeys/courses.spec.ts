import { createAccount } from '../../server/test/support/clients';
import {
  createCourseEdit,
  createTee,
  HOLE_HANDICAPS,
  importDirectory,
  PARS,
  searchCourses,
} from '../../server/test/support/courses';
import {
  captureScreen,
  disableAirplaneMode,
  enableAirplaneMode,
  fillField,
  getVisibleText,
  tapButton,
} from '../support/actions';
import { fillTee, tapKeys } from '../support/course-actions';
import { expect, test } from '../support/fixtures';

test('a directory course is found despite a typo, and its card is finished', async ({ server, openPhone }) => {
  await importDirectory(server, [
    {
      name: 'Black At Larkfield State Park Golf Course',
      pars: PARS.with(3, null),
      holeHandicaps: HOLE_HANDICAPS.with(3, null),
    },
    { name: 'Red At Larkfield State Park Golf Course' },
  ]);
  const page = await openPhone(await createAccount(server, 'Alex'), '/round/new');
  await fillField(page, 'Search courses', 'larkfeild');
  await expect(getVisibleText(page, 'Contains data from OpenGolfAPI (opengolfapi.org)')).toBeVisible();
  await captureScreen(page, 'course-search');
  await tapButton(page, /^Black At Larkfield/);

  await expect(page.getByRole('heading', { name: 'Finish this card' })).toBeVisible();
  await captureScreen(page, 'course-finish-card');
  await tapKeys(page, [PARS[3], 7]);
  await expect(getVisibleText(page, 'Holes 1 & 4 repeat a handicap.')).toBeVisible();
  await captureScreen(page, 'course-repeated-handicap');
  await tapButton(page, /^Handicap, hole 4:/);
  await tapKeys(page, [HOLE_HANDICAPS[3]]);
  await tapButton(page, 'Next: tees');
  await tapButton(page, 'Save course');
  await expect(getVisibleText(page, 'Enter the slope, like 125.')).toBeVisible();
  await captureScreen(page, 'course-tees');
  await fillTee(page, { name: 'Black', rating: '77.5', slope: '155' });
  await tapButton(page, 'Save course');
  await expect(page.getByRole('radio', { name: /^Black.*77\.5 \/ 155/ })).toBeVisible();
});

test('Near me lists the closest course first', async ({ server, openPhone }) => {
  await importDirectory(server, [
    { name: 'Far Dunes', latitude: 56.5, longitude: -2.8 },
    { name: 'Near Dunes', latitude: 56.36, longitude: -2.8 },
  ]);
  const contextOptions = { permissions: ['geolocation'], geolocation: { latitude: 56.34, longitude: -2.8 } };
  const page = await openPhone(await createAccount(server, 'Alex'), '/round/new', contextOptions);
  await tapButton(page, 'Near me');
  await expect(page.getByRole('button', { name: /Dunes/ })).toHaveText([/^Near Dunes.*1\.4 mi/, /^Far Dunes.*11 mi/]);
  await captureScreen(page, 'course-nearby');
});

test('an own course is corrected from its detail', async ({ server, openPhone }) => {
  const account = await createAccount(server, 'Alex');
  const tees = [createTee(), createTee({ name: 'Red', rating: 67.8 })];
  await account.put(`/courses/${crypto.randomUUID()}`, createCourseEdit({ tees }));
  const page = await openPhone(account, '/round/new');
  await expect(page.getByRole('button', { name: /^Kettle Ridge/ })).toBeVisible();
  await captureScreen(page, 'course-picker');
  await tapButton(page, /^Kettle Ridge/);
  await captureScreen(page, 'course-detail');
  await tapButton(page, 'Delete tee');
  await tapButton(page, 'Delete');
  await expect(page.getByRole('radio', { name: 'White' })).toBeHidden();
  await tapButton(page, 'Edit');
  await tapButton(page, 'Par, hole 1: 4');
  await tapKeys(page, [5]);
  await tapButton(page, 'Next: tees');
  await tapButton(page, 'Save course');
  await expect(page.getByRole('img', { name: /^Par: 5, 5, 3/ })).toBeVisible();
  expect(await searchCourses(account, 'kettle')).toMatchObject([{ tees: [{ name: 'Red', pars: PARS.with(0, 5) }] }]);
});

test('a card typed offline reaches the server after a restart', async ({ server, openPhone }) => {
  const account = await createAccount(server, 'Alex');
  const page = await openPhone(account, '/round/new');
  await enableAirplaneMode(page);
  await tapButton(page, 'Type in a card');
  await tapKeys(page, [...PARS, ...HOLE_HANDICAPS]);
  await tapButton(page, 'Next: tees');
  await fillField(page, 'Course name', 'Signal Gap');
  await fillTee(page, { name: 'White', rating: '70.4', slope: '124' });
  await tapButton(page, 'Save course');
  await tapButton(page, 'Next: players');
  await expect(page.getByRole('button', { name: 'Next: matches' })).toBeVisible();

  await disableAirplaneMode(page);
  await page.goto('/round/new');
  await expect.poll(() => searchCourses(account, 'signal gap')).toMatchObject([{ tees: [{ pars: PARS }] }]);
  await captureScreen(page, 'course-recent');
});
