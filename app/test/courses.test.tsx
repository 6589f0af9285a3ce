import { API_MARKER_HEADER } from '@golf/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { photos } from './support/photos';
import { fillField, pressControl, renderApp } from './support/render-app';
import { createTestServices, createTestUser } from './support/services';

const PHOTO = { uri: 'file:///card.jpg', readBytes: async () => new ArrayBuffer(8) };

afterEach(() => jest.restoreAllMocks());

function renderPicker(serviceOverrides = {}) {
  renderApp(createTestServices(createTestUser(), serviceOverrides), '/round/new');
}

function pressKeys(keys) {
  for (const key of keys) fireEvent.press(screen.getByLabelText(key));
}

async function openNineHoleCard() {
  renderPicker();
  await pressControl('Type in a card');
  await pressControl('9 holes', 'radio');
}

async function uploadPhoto() {
  const services = createTestServices(createTestUser({ isPro: true }), {
    photos: { ...photos, pickPhoto: async () => PHOTO },
  });
  renderApp(services, '/upload');
  await pressControl('Choose from library');
}

test('a refused camera is explained with a link to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  renderPicker();
  await pressControl('Add course by scan');
  expect(await screen.findByText(/^Camera access is turned off/)).toBeOnTheScreen();
  await pressControl('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('no permission is requested before a tap', async () => {
  const requestPermission = jest.fn();
  renderPicker({
    location: { requestCoordinates: requestPermission },
    photos: { ...photos, requestCameraAccess: requestPermission },
  });
  await screen.findByRole('button', { name: 'Near me' });
  expect(requestPermission).not.toHaveBeenCalled();
});

test('a refused location leaves text search only', async () => {
  renderPicker();
  await pressControl('Near me');
  await screen.findByText(/^Location is turned off/);
  expect(screen.queryByRole('button', { name: 'Near me' })).toBeNull();
});

test('a failed search offers the courses that work offline', async () => {
  renderPicker();
  await fillField('Search courses', 'heron');
  await screen.findByText(/^Search isn’t available/);
  expect(screen.getByRole('button', { name: /Pine Hollow/ })).toBeOnTheScreen();
});

test('a repeated hole handicap is flagged at once', async () => {
  await openNineHoleCard();
  pressKeys('444444444' + '77');
  expect(screen.getByText('Holes 1 & 2 repeat a handicap.')).toBeOnTheScreen();
});

test('leaving a started card asks first', async () => {
  await openNineHoleCard();
  pressKeys('5');
  await pressControl('Back');
  await pressControl('Cancel');
  expect(screen.getByRole('button', { name: 'Par, hole 1: 5' })).toBeOnTheScreen();
});

test('a card typed offline can be played at once', async () => {
  await openNineHoleCard();
  pressKeys('435443454' + '492618537');
  await pressControl('Next: tees');
  await fillField('Course name', 'Kettle Ridge');
  await fillField('Tee name', 'Red');
  await fillField('Rating', '33,6');
  await fillField('Slope', '110');
  await pressControl('Save course');
  expect(await screen.findByRole('radio', { name: /33\.6 \/ 110/ })).toBeOnTheScreen();
});

test('a failed upload is retried three times, then marked failed', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await uploadPhoto();
  await screen.findByText(/^Upload failed/);
  expect(fetchSpy.mock.calls.filter(([url]) => url.includes('/scorecards/'))).toHaveLength(4);
});

test('a failed parse shows the message and an empty grid', async () => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
    if (!url.includes('/scorecards/')) throw new TypeError('Network request failed');
    return new Response(JSON.stringify({ status: 'failed', reading: null }), { headers: { [API_MARKER_HEADER]: '1' } });
  });
  await uploadPhoto();
  expect(await screen.findByText("Couldn't read this card — enter scores manually")).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/: empty$/)).toHaveLength(4 * 18);
});
