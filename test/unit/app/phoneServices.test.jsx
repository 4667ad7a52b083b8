import { waitFor } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { createCrashReports } from '../../../src/platform/phone/crashReports.js';
import * as location from '../../../src/services/location.js';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const settled = () => new Promise((resolve) => setTimeout(resolve));

describe('Crash reports, with the real Bugsnag library', () => {
  const send = jest.fn();
  const reports = createCrashReports('a'.repeat(32));

  async function eventsSentAfter(error) {
    reports.notify(error);
    await waitFor(() => expect(send.mock.lastCall[1].body).toContain(error.message));
    return send.mock.calls.flatMap(([, request]) => (request ? JSON.parse(request.body) : []));
  }

  beforeEach(() => {
    globalThis.fetch = send.mockReset().mockResolvedValue({ ok: true, text: () => '' });
  });

  test('a report holds the user id, and no device id, session or visited address', async () => {
    reports.notify(new Error('Before sign-in'));
    reports.start('user-1');
    await fetch('https://kit.example/front.jpg?key=private');
    const payloads = await eventsSentAfter(new Error('Map crashed'));

    expect(payloads).toHaveLength(1);
    const [event] = payloads[0].events;
    expect(event.user).toEqual({ id: 'user-1' });
    expect(event.request).toEqual({ clientIp: '[REDACTED]' });
    expect(event.breadcrumbs).toEqual([]);
    expect(event).not.toHaveProperty('device.id');
    expect(event).not.toHaveProperty('session');
  });

  test("nothing is sent between one person's sign-out and the next one's sign-in", async () => {
    reports.start('user-1');
    reports.stop();
    reports.notify(new Error('While signed out'));
    reports.start('user-2');
    const payloads = await eventsSentAfter(new Error('Camera crashed'));
    expect(payloads.map(({ events }) => events[0].user)).toEqual([{ id: 'user-2' }]);
  });

  test('when Bugsnag cannot be reached, the app carries on silently', async () => {
    const logs = ['warn', 'error'].map((level) => jest.spyOn(console, level));
    send.mockRejectedValueOnce(new Error('Network request failed'));
    reports.start('user-1');
    await eventsSentAfter(new Error('List crashed'));
    await settled();
    expect(logs.flatMap((log) => log.mock.calls)).toEqual([]);
  });
});

describe('Location', () => {
  test('with permission denied, the receiver is never started', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    location.watch(jest.fn());
    await settled();
    expect(watchPositionAsync).not.toHaveBeenCalled();
  });

  test('a remembered fix comes with its age, and leaving at once stops the receiver', async () => {
    const [onFix, remove] = [jest.fn(), jest.fn()];
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    watchPositionAsync.mockImplementation(async (_options, report) => {
      report({
        coords: { longitude: 5, latitude: 52, accuracy: 4 },
        timestamp: Date.now() - 60_000,
      });
      return { remove };
    });
    location.watch(onFix)();
    await settled();
    expect(onFix.mock.lastCall[0]).toMatchObject({ position: [5, 52], accuracyM: 4 });
    expect(onFix.mock.lastCall[0].ageMs).toBeGreaterThanOrEqual(60_000);
    expect(remove).toHaveBeenCalled();
  });
});
