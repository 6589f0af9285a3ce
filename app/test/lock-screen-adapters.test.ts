import * as Notifications from 'expo-notifications';
import { createLiveActivityLockScreen } from '../phone/lock-screen/live-activity';
import { createOngoingNotificationLockScreen } from '../phone/lock-screen/ongoing-notification';
import { roundActivity } from '../phone/lock-screen/round-activity';

jest.mock('../phone/lock-screen/round-activity', () => ({
  roundActivity: { start: jest.fn(), getInstances: jest.fn() },
}));
jest.mock('expo-linking', () => ({ createURL: (path) => `golfmatch://${path}` }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const CONTENT = {
  title: 'Pine Hollow',
  progress: 'thru 7',
  compactStatus: '2 UP',
  matches: [{ title: 'Singles', status: 'A 2 UP thru 7', leadingSide: 'A' }],
  isFinal: false,
};
const ROUND = { path: '/round/1/score', content: CONTENT, onPushToken: jest.fn() };
const FINAL_ROUND = { ...ROUND, content: { ...CONTENT, isFinal: true } };

beforeEach(() => jest.clearAllMocks());

describe('the Live Activity', () => {
  const activity = {
    update: jest.fn(),
    end: jest.fn(),
    addPushTokenListener: jest.fn(),
    getPushToken: async () => 'aa',
  };

  beforeEach(() => {
    roundActivity.start.mockReturnValue(activity);
    roundActivity.getInstances.mockReturnValue([]);
  });

  test('starts once with a link to the scoring screen, and is then updated', async () => {
    const lockScreen = createLiveActivityLockScreen();
    await Promise.all([lockScreen.showRound(ROUND), lockScreen.showRound(ROUND)]);
    expect(roundActivity.start.mock.calls).toEqual([[CONTENT, 'golfmatch:///round/1/score', expect.any(Date)]]);
    expect(activity.update.mock.calls).toEqual([[CONTENT, expect.any(Date)]]);
  });

  test('replaces an activity left by an earlier launch', async () => {
    roundActivity.getInstances.mockReturnValue([activity]);
    await createLiveActivityLockScreen().showRound(ROUND);
    expect(activity.end).toHaveBeenCalledWith('immediate');
  });

  test('reports every push token', async () => {
    await createLiveActivityLockScreen().showRound(ROUND);
    activity.addPushTokenListener.mock.calls[0][0]({ pushToken: 'bb' });
    expect(ROUND.onPushToken.mock.calls).toEqual([['aa'], ['bb']]);
  });

  test('ends with the final result', async () => {
    const lockScreen = createLiveActivityLockScreen();
    await lockScreen.showRound(ROUND);
    await lockScreen.showRound(FINAL_ROUND);
    expect(activity.end).toHaveBeenCalledWith('default', FINAL_ROUND.content);
  });
});

describe('the ongoing notification', () => {
  test('is sticky and opens the scoring screen', async () => {
    await createOngoingNotificationLockScreen().showRound(ROUND);
    expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].content).toMatchObject({
      body: 'Singles: A 2 UP thru 7',
      sticky: true,
      data: { path: ROUND.path },
    });
  });

  test('is removed when the round is final', async () => {
    await createOngoingNotificationLockScreen().showRound(FINAL_ROUND);
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('live-round');
  });

  test('posts once the permission is granted in Settings', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
    const lockScreen = createOngoingNotificationLockScreen();
    await lockScreen.showRound(ROUND);
    await lockScreen.showRound(ROUND);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('does not ask again after a refusal', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
    const lockScreen = createOngoingNotificationLockScreen();
    await lockScreen.showRound(ROUND);
    await lockScreen.showRound(ROUND);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});
