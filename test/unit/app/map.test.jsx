import { distanceM } from '@swathline/domain/geometry/frame.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { Polygon, Polyline } from 'react-native-maps';
import FieldMap from '../../../src/components/map/FieldMap.jsx';
import MapView from '../../../src/platform/phone/MapView.jsx';
import { at, drive, inPieces, passes, ring } from '../trail/drives.js';
import { renderScreen } from './support/renderScreen.jsx';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const shape = () => jest.fn((props) => <View {...props} />);
  function GoogleMap({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View testID="google-map" {...props} />;
  }
  return {
    __esModule: true,
    default: GoogleMap,
    Marker: shape(),
    Polygon: shape(),
    Polyline: shape(),
    PROVIDER_GOOGLE: 'google',
  };
});

const boundary = [[ring(0, 0, 300, 200), ring(100, 100, 120, 120)]];
const LINES = passes(10, 300, 6);
const POINTS = drive(LINES);

const tractor = (changes) => ({
  id: 'tractor',
  name: 'Tractor 1',
  position: at([50, 50]),
  headingDeg: 135,
  live: true,
  ...changes,
});
const layer = (kind) => screen.queryAllByTestId(`map-${kind}`).map(({ props }) => props);
const positionOf = ({ longitude, latitude }) => [longitude, latitude];
const lineOf = ({ coordinates }) => coordinates.map(positionOf);
const tellMap = (...event) => fireEvent(screen.getByTestId('google-map'), ...event);
const camera = () => mockAnimateCamera.mock.lastCall[0];
const metresOffCentre = (place) => distanceM(positionOf(camera().center), at(place));

async function showMap(props) {
  await renderScreen(FieldMap, { props, services: { MapView } });
  tellMap('mapReady');
  return (changes) => screen.rerender(<FieldMap {...props} {...changes} />);
}

test("the field, its hole and its passes are drawn on Google's satellite map", async () => {
  const route = LINES.map((line) => line.map(at));
  await showMap({ boundary, route, widthM: 6 });

  expect(screen.getByTestId('google-map').props).toMatchObject({
    provider: 'google',
    mapType: 'satellite',
  });
  expect(layer('field')[0].holes[0].map(positionOf)).toEqual(boundary[0][1]);
  expect(layer('boundary').map(lineOf)).toEqual(boundary[0]);
  expect(layer('route').map(lineOf)).toEqual(route);
  expect(metresOffCentre([150, 100])).toBeLessThan(40);
});

test("the swath has the implement's width, and lies over an earlier run and under the trail", async () => {
  const trail = { pieces: [], open: POINTS.slice(0, 50), widthM: 6 };
  await showMap({
    boundary,
    trail,
    earlierTrails: [{ pieces: inPieces(POINTS), open: [], widthM: 6 }],
  });

  const corners = lineOf(layer('swath')[0]);
  expect(distanceM(corners[1], corners[2])).toBeCloseTo(6);
  const [earlier, swath, line] = ['earlierSwath', 'swath', 'trail'].map((kind) => layer(kind)[0]);
  expect(earlier.fillColor).not.toBe(swath.fillColor);
  expect(earlier.zIndex < swath.zIndex && swath.zIndex < line.zIndex).toBe(true);
});

test('a new point redraws the open piece of trail and nothing else', async () => {
  const pieces = inPieces(POINTS.slice(0, 1200));
  const upTo = (end) => ({ pieces, open: POINTS.slice(1200, end), widthM: 6 });
  const update = await showMap({
    boundary,
    route: LINES.map((line) => line.map(at)),
    trail: upTo(1205),
  });
  jest.clearAllMocks();

  update({ trail: upTo(1206) });
  expect(Polygon).toHaveBeenCalledTimes(1);
  expect(Polyline).toHaveBeenCalledTimes(1);
});

test("a report's covered, doubled and missed ground each have a colour", async () => {
  const ground = {
    missed: [[ring(0, 0, 9, 9)]],
    covered: [[ring(9, 0, 30, 9)]],
    doubled: [[ring(9, 0, 12, 9)]],
  };
  await showMap({ boundary, ground });
  expect(new Set(Object.keys(ground).map((kind) => layer(kind)[0].fillColor)).size).toBe(3);
});

test('the marker points along the heading, and turns hollow once its position is old', async () => {
  const dashed = () => screen.UNSAFE_root.findAll(({ props }) => props.strokeDasharray).length > 0;
  const update = await showMap({ machines: [tractor()] });
  expect(screen.getByLabelText('Tractor 1, live position').props).toMatchObject({
    rotation: 135,
    tracksViewChanges: false,
  });
  expect(dashed()).toBe(false);

  update({ machines: [tractor({ live: false })] });
  expect(screen.getByLabelText('Tractor 1, last known position')).toBeOnTheScreen();
  expect(dashed()).toBe(true);
});

test('the start point, the operator and the place of a pause are marked', async () => {
  const places = { startPoint: at([5, 5]), operator: at([-10, 40]), hazard: at([80, 9]) };
  await showMap({ boundary, ...places });
  for (const [kind, position] of Object.entries(places)) {
    expect(positionOf(layer(kind)[0].coordinate)).toEqual(position);
  }
});

test('a tap on the map gives the position under the finger', async () => {
  const onPressPosition = jest.fn();
  await showMap({ boundary, onPressPosition });
  tellMap('press', { nativeEvent: { coordinate: { latitude: 52.101, longitude: 5.202 } } });
  expect(onPressPosition).toHaveBeenCalledWith([5.202, 52.101]);
});

test('the map follows the machine until it is dragged, and can show the whole field again', async () => {
  const update = await showMap({ boundary, follow: true, machines: [tractor()] });
  const driveTo = (place) => update({ machines: [tractor({ position: at(place) })] });
  const wholeField = camera();

  fireEvent.press(screen.getByLabelText('Follow the machine'));
  driveTo([60, 50]);
  expect(metresOffCentre([60, 50])).toBeCloseTo(0);

  tellMap('regionChangeStart', {}, { isGesture: true });
  driveTo([70, 50]);
  expect(metresOffCentre([60, 50])).toBeCloseTo(0);

  fireEvent.press(screen.getByLabelText('Show the whole field'));
  expect(camera()).toEqual(wholeField);
  driveTo([900, 50]);
  expect(camera().zoom).toBeLessThan(wholeField.zoom - 1);
});

test("a fleet's map names its machines and opens one, and a crowded yard opens up on a tap", async () => {
  const onPressMachine = jest.fn();
  const inYard = (id, east) => tractor({ id, name: id, position: at([east, 2000]) });
  await showMap({
    machines: [tractor(), inYard('Sprayer', 3000), inYard('Mower', 3250)],
    onPressMachine,
  });

  fireEvent.press(screen.getByText('Tractor 1', { includeHiddenElements: true }));
  expect(onPressMachine).toHaveBeenCalledWith('tractor');
  fireEvent.press(screen.getByLabelText('2 machines'));
  expect(screen.getByLabelText('Mower, live position')).toBeOnTheScreen();
});

test('a map with no field and no position says so', async () => {
  await renderScreen(FieldMap, { props: { machines: [] }, services: { MapView } });
  expect(screen.getByText('Nothing to show on the map yet')).toBeOnTheScreen();
});
