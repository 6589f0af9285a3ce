import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp } from './support/render-app';
import { createTestServices, createTestUser } from './support/services';

async function startSoloRound() {
  const lockScreen = { showRound: jest.fn(async () => undefined), clear: jest.fn(async () => undefined) };
  const services = createTestServices(createTestUser(), { lockScreen });
  renderApp(services);
  for (const name of ['New round', /Pine Hollow/, 'Next: players', 'Next: matches', 'Next: review', 'Start round'])
    await pressControl(name);
  await screen.findByRole('heading', { name: 'Hole 1' });
  return services;
}

test('starting a round puts it on the Lock Screen', async () => {
  const { lockScreen } = await startSoloRound();
  expect(lockScreen.showRound.mock.calls).toMatchObject([
    [{ path: expect.stringMatching(/\/score$/), content: { progress: 'thru 0' } }],
  ]);
});

test('a score updates the Lock Screen', async () => {
  const { lockScreen } = await startSoloRound();
  await pressControl('Alex: 5 on hole 1', 'radio');
  await waitFor(() =>
    expect(lockScreen.showRound.mock.lastCall[0].content).toMatchObject({ progress: 'thru 1', compactStatus: '+1' }),
  );
});

test('signing out clears the Lock Screen', async () => {
  const { lockScreen } = await startSoloRound();
  lockScreen.clear.mockClear();
  await pressControl('Back');
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  await screen.findByLabelText('E-mail');
  expect(lockScreen.clear).toHaveBeenCalled();
});

test('a score plays a haptic', async () => {
  const { device } = await startSoloRound();
  await pressControl('Alex: 5 on hole 1', 'radio');
  await waitFor(() => expect(device.playScoreHaptic).toHaveBeenCalledTimes(1));
});

test('the screen is kept awake only while scoring', async () => {
  const { device } = await startSoloRound();
  const allowSleep = device.keepScreenAwake.mock.results.at(-1).value;
  expect(allowSleep).not.toHaveBeenCalled();
  await pressControl('Back');
  await waitFor(() => expect(allowSleep).toHaveBeenCalled());
});
