import { randomUUID } from 'node:crypto';
import { STARTER_COURSES } from '@golf/core';
import { coursesFeature } from '../src/courses/feature';
import { createAccount } from './support/clients';
import { createCourseEdit, createTee, HOLE_HANDICAPS, importDirectory, searchCourses } from './support/courses';
import { makeFriends } from './support/friends';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let owner, friend, stranger, id;

beforeEach(async () => {
  [owner, friend, stranger] = await Promise.all(['Alex', 'Sam', 'Kim'].map((name) => createAccount(server, name)));
  await makeFriends(owner, friend);
  id = randomUUID();
});

test('a typed course is private', async () => {
  await owner.put(`/courses/${id}`, createCourseEdit());
  expect(await searchCourses(owner, 'kettle')).toMatchObject([{ id, owner: 'user' }]);
  expect(await searchCourses(friend, 'kettle')).toEqual([]);
  expect((await friend.get(`/courses/${id}`)).status).toBe(404);
});

test('a shared course reaches friends and nobody else', async () => {
  await owner.put(`/courses/${id}`, createCourseEdit({ isShared: true }));
  expect((await friend.get('/courses/saved')).body.courses).toMatchObject([{ id, owner: 'friend', ownTeeIds: [] }]);
  expect(await searchCourses(friend, 'kettle')).toHaveLength(1);
  expect(await searchCourses(stranger, 'kettle')).toEqual([]);
});

test('a shared course can be made private again', async () => {
  const edit = createCourseEdit({ isShared: true });
  await owner.put(`/courses/${id}`, edit);
  await owner.put(`/courses/${id}`, { ...edit, isShared: false });
  expect((await friend.get(`/courses/${id}`)).status).toBe(404);
});

test('saving twice stores one tee', async () => {
  const edit = createCourseEdit();
  await owner.put(`/courses/${id}`, edit);
  expect((await owner.put(`/courses/${id}`, edit)).body.tees).toEqual(edit.tees);
});

test('a friend cannot change a shared course', async () => {
  const edit = createCourseEdit({ isShared: true });
  await owner.put(`/courses/${id}`, edit);
  expect((await friend.put(`/courses/${id}`, { ...edit, name: 'Renamed' })).status).toBe(404);
  expect((await friend.delete(`/courses/${id}/tees/${edit.tees[0].id}`)).status).toBe(404);
  expect((await owner.get(`/courses/${id}`)).body).toMatchObject({ name: edit.name, tees: edit.tees });
});

test('a tee added to a public course is private and leaves the course as it was', async () => {
  await importDirectory(server, [{ id, name: 'Heron Marsh' }]);
  await owner.put(`/courses/${id}`, createCourseEdit({ name: 'Renamed' }));
  expect((await owner.get(`/courses/${id}`)).body).toMatchObject({ name: 'Heron Marsh', tees: [{ name: 'White' }] });
  expect((await friend.get(`/courses/${id}`)).body.tees).toEqual([]);
});

test('a public tee cannot be overwritten', async () => {
  const [course] = STARTER_COURSES;
  const edit = createCourseEdit({ tees: [createTee({ id: course.tees[0].id })] });
  expect((await owner.put(`/courses/${course.id}`, edit)).status).toBe(403);
  expect((await owner.get(`/courses/${course.id}`)).body.tees).toEqual(course.tees);
});

test('a repeated hole handicap is refused', async () => {
  const edit = createCourseEdit({ tees: [createTee({ holeHandicaps: HOLE_HANDICAPS.with(0, 3) })] });
  expect((await owner.put(`/courses/${id}`, edit)).body.error.message).toBe(
    'Each hole handicap can be used only once.',
  );
});

test('a user has at most 24 tees on a course', async () => {
  await owner.put(`/courses/${id}`, createCourseEdit({ tees: Array.from({ length: 24 }, () => createTee()) }));
  expect((await owner.put(`/courses/${id}`, createCourseEdit())).body.error.message).toBe(
    'A course has at most 24 tees.',
  );
});

test('deleting the last tee deletes the course', async () => {
  const edit = createCourseEdit();
  await owner.put(`/courses/${id}`, edit);
  await owner.delete(`/courses/${id}/tees/${edit.tees[0].id}`);
  expect((await owner.get(`/courses/${id}`)).status).toBe(404);
});

test('the data export holds the user’s courses and not a friend’s', async () => {
  const edit = createCourseEdit();
  await owner.put(`/courses/${id}`, edit);
  await friend.put(`/courses/${randomUUID()}`, createCourseEdit({ isShared: true }));
  expect(await coursesFeature.exportUserData(server.services, owner.id)).toMatchObject({
    courses: [{ id, tees: edit.tees }],
  });
});
