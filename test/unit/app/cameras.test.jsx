import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import CameraFrame from '../../../src/platform/phone/CameraFrame.jsx';
import CamerasScreen from '../../../src/screens/Cameras/CamerasScreen.jsx';
import { aJpeg, runCameraPage } from './support/cameraPage.js';
import { button } from './support/controls.js';
import { aMachine, NOW } from './support/records.js';
import { renderScreen } from './support/renderScreen.jsx';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const aCamera = (label, changes) => ({
  id: label,
  label,
  streamUrl: `https://kit.example/${label}.mjpg`,
  snapshotUrl: `https://kit.example/${label}.jpg`,
  available: true,
  ...changes,
});

const show = (cameras = [aCamera('Front')], { prefs, Frame = CameraFrame } = {}) =>
  renderScreen(CamerasScreen, {
    params: { machineId: 'tractor' },
    state: { machines: [aMachine({ cameras })], prefs },
    services: { CameraFrame: Frame },
  });
const webViews = () => screen.UNSAFE_queryAllByType('WebView').map(({ props }) => props);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function movingScene() {
  let frame = 1000;
  return () => aJpeg(frame++);
}

test('a stream plays whole pictures, however its bytes are cut up on the way', async () => {
  await show();
  const { drawn, fetch } = runCameraPage(webViews()[0], { next: movingScene() });
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
  await pass(10_000);
  expect(screen.getByText('Live')).toBeOnTheScreen();
  expect(drawn.slice(0, 2)).toEqual([aJpeg(1000), aJpeg(1001)]);
  expect(fetch.mock.calls).toEqual([
    [
      'https://kit.example/Front.mjpg',
      { credentials: 'omit', cache: 'no-store', signal: expect.anything() },
    ],
  ]);
});

test.each([
  ['stops sending', () => null],
  ['repeats one picture', () => aJpeg(9999)],
])('a stream that %s is unavailable within 5 s, and recovers by itself', async (_, frozen) => {
  const { setState } = await show();
  const camera = { next: movingScene() };
  runCameraPage(webViews()[0], camera);
  await pass(1000);

  camera.next = frozen;
  await pass(5000);
  setState({ now: NOW + 5000 });
  expect(screen.getByText('Last picture 5 s ago')).toBeOnTheScreen();
  for (let second = 0; second < 20; second++) {
    expect(screen.getByText('Feed unavailable')).toBeOnTheScreen();
    await pass(1000);
  }

  camera.next = movingScene();
  await pass(4000);
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('a WebView that hangs does not leave its picture looking live', async () => {
  await show();
  act(() => webViews()[0].onMessage({ nativeEvent: { data: 'frame' } }));
  expect(screen.getByText('Live')).toBeOnTheScreen();
  await pass(5000);
  expect(screen.getByText('Feed unavailable')).toBeOnTheScreen();
});

test('only the chosen camera loads, and none while the app is in the background', async () => {
  AppState.addEventListener.mockClear();
  await show([aCamera('Front'), aCamera('Rear')]);
  fireEvent.press(screen.getByRole('radio', { name: 'Rear' }));
  expect(webViews().map(({ source }) => source.html)).toEqual([expect.stringMatching('Rear.mjpg')]);

  const { currentState } = AppState;
  AppState.currentState = 'background';
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect(webViews()).toEqual([]);
  AppState.currentState = currentState;
});

test('low-bandwidth mode never opens the stream, and gives each snapshot its age', async () => {
  const { setState } = await show(undefined, { prefs: { lowBandwidth: true } });
  expect(webViews()[0].source.html).not.toContain('Front.mjpg');
  act(() => webViews()[0].onMessage({ nativeEvent: { data: 'snapshot' } }));
  setState({ now: NOW + 4000 });
  expect(screen.getByText('Snapshot 4 s ago')).toBeOnTheScreen();
});

test.each([
  ['is marked unavailable', { available: false }],
  ['has no web address', { streamUrl: 'javascript:void 0', snapshotUrl: 'file:///front.jpg' }],
])('a camera that %s shows "Feed unavailable" and loads nothing', async (_, changes) => {
  await show([aCamera('Front', changes)]);
  expect(screen.getByText('Feed unavailable')).toBeOnTheScreen();
  expect(webViews()).toEqual([]);
});

test('an address that holds markup stays an address, in a page that can go nowhere', async () => {
  const streamUrl = 'https://kit.example/"</script><script>throw 1</script>';
  await show([aCamera('Front', { streamUrl })]);
  const [webView] = webViews();
  expect(runCameraPage(webView, { next: movingScene() }).fetch.mock.lastCall[0]).toBe(streamUrl);
  expect(webView.incognito).toBe(true);
  expect(webView.onShouldStartLoadWithRequest({ url: 'https://kit.example/' })).toBe(false);
});

test('a camera view that crashes leaves Emergency Stop standing', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Frame = () => {
    throw new Error('No WebView on this phone');
  };
  await show(undefined, { Frame });
  expect(screen.getByText('Feed unavailable')).toBeOnTheScreen();
  expect(button('Emergency Stop')).toBeEnabled();
  logged.mockRestore();
});
