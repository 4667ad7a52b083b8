import { workReport } from '@swathline/domain/report/workReport.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import Papa from 'papaparse';
import { shareFile } from '../../../src/platform/phone/shareFile.js';
import LogbookScreen from '../../../src/screens/Logbook/LogbookScreen.jsx';
import ReportScreen from '../../../src/screens/Report/ReportScreen.jsx';
import { at, drive, passes, ring } from '../trail/drives.js';
import { aMachine, aMission, NOW } from './support/records.js';
import { renderScreen } from './support/renderScreen.jsx';

const mockFiles = {};

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    const uri = `${folder}/${name}`;
    return { uri, create: () => (mockFiles[uri] = ''), write: (text) => (mockFiles[uri] += text) };
  },
}));

const DAY_MS = 86_400_000;
const GEOMETRY = {
  boundary: [[ring(0, 0, 100, 100)]],
  route: passes(10, 100, 10).map((line) => line.map(at)),
};
const { summary, map } = workReport({ ...GEOMETRY, points: drive(passes(4, 100, 10)), widthM: 10 });
const REPORT = {
  summary: { ...summary, energyUsedPct: 3.5 },
  map,
  timeline: [
    { at: NOW, kind: 'alert', type: 'obstacle', severity: 'critical', text: 'A bale', count: 2 },
    {
      at: NOW,
      kind: 'command',
      command: 'resume',
      by: 'Day operator',
      status: 'rejected',
      reason: 'No RTK fix',
    },
  ],
};

const ended = (changes) =>
  aMission({ state: 'stopped', startedAt: NOW - 600_000, endedAt: NOW, summary, ...changes });
const button = (name) => screen.queryByRole('button', { name });
const press = (name) => act(async () => fireEvent.press(button(name)));
const choose = (label, value) => fireEvent(screen.getByLabelText(label), 'valueChange', value);
const sharedText = () => mockFiles[shareAsync.mock.lastCall[0]];
const refusing = (message) => jest.fn().mockRejectedValue(new Error(message));

describe('the work report', () => {
  const scene = () => screen.getByTestId('map').props.scene;
  const openReport = ({ state, actions } = {}) =>
    renderScreen(ReportScreen, {
      params: { missionId: 'drilling' },
      state: {
        missions: [ended()],
        machines: [aMachine(), aMachine({ id: 'spare', name: 'Spare' })],
        ...state,
      },
      actions: {
        loadReport: async () => REPORT,
        loadRoute: async () => GEOMETRY,
        copyMission: jest.fn(async () => ({ id: 'copy' })),
        ...actions,
      },
      services: { shareFile },
    });

  test('shows the ground, the figures, and who sent what with which result', async () => {
    await openReport();
    expect(scene().sheets.measured.map(({ kind }) => kind)).toEqual(['missed', 'covered']);
    for (const figure of [
      'Covered: 0.40 ha',
      'Missed: 0.60 ha',
      'Working time: 3 min',
      'Energy used: 3.5%',
    ]) {
      expect(screen.getByLabelText(figure)).toBeOnTheScreen();
    }
    for (const line of ['Obstacle, 2 times', 'Resume', 'By Day operator Rejected: No RTK fix']) {
      expect(screen.getByText(line)).toBeOnTheScreen();
    }
  });

  test('replays the job under the slider, and shows the result again at its end', async () => {
    await openReport();
    choose('Replay', 0);
    const [setOff] = scene().markers;
    choose('Replay', 200);
    expect(scene().markers[0].position).not.toEqual(setOff.position);
    expect(scene().sheets.worked.map(({ kind }) => kind)).toEqual(['swath', 'trail']);
    choose('Replay', 400);
    expect(scene().sheets.measured).toHaveLength(2);
  });

  test('says why it could not be loaded, and loads on another try', async () => {
    const { actions } = await openReport({ actions: { loadReport: refusing('No connection.') } });
    expect(screen.getByText('No connection.')).toBeOnTheScreen();
    actions.loadReport.mockResolvedValue(REPORT);
    await press('Try again');
    expect(screen.getByLabelText('Covered: 0.40 ha')).toBeOnTheScreen();
  });

  test('continues what remains on another machine, by way of Configure', async () => {
    const { actions, navigation } = await openReport();
    await press('Continue remaining');
    choose('Machine', 'spare');
    await press('Create');
    expect(actions.copyMission).toHaveBeenCalledWith({
      missionId: 'drilling',
      machineId: 'spare',
      remaining: true,
    });
    expect(navigation.navigate).toHaveBeenCalledWith('Configure', { missionId: 'copy' });
  });

  test('of a completed mission offers only to run it again', async () => {
    const { actions } = await openReport({ state: { missions: [ended({ state: 'completed' })] } });
    expect(button('Continue remaining')).toBeNull();
    await press('Run again');
    await press('Create');
    expect(actions.copyMission).toHaveBeenCalledWith({
      missionId: 'drilling',
      machineId: 'tractor',
      remaining: false,
    });
  });

  test('lets a viewer export the coverage but change nothing', async () => {
    await openReport({ state: { role: 'viewer' } });
    expect(button(/Continue|Run again|Delete/)).toBeNull();
    await press('Export coverage (GeoJSON)');
    expect(JSON.parse(sharedText()).features[0].properties.netAreaHa).toBe(0.4);
  });

  test('offers the export before a delete, and stays if the delete fails', async () => {
    const { actions, navigation } = await openReport({
      actions: { deleteMission: refusing('The server is down.') },
    });
    shareAsync.mockClear();
    await press('Delete mission');
    expect(screen.getByText(/route, trail and report are deleted too/)).toBeOnTheScreen();
    await press('Export coverage first');
    expect(JSON.parse(sharedText()).type).toBe('FeatureCollection');
    expect(actions.deleteMission).not.toHaveBeenCalled();

    await press('Delete');
    expect(screen.getByText('The server is down.')).toBeOnTheScreen();
    expect(navigation.goBack).not.toHaveBeenCalled();
    actions.deleteMission.mockResolvedValue();
    await press('Delete');
    expect(navigation.goBack).toHaveBeenCalled();
  });
});

describe('the logbook', () => {
  const run = (id, daysAgo, netAreaHa, changes) =>
    ended({
      id,
      name: id,
      endedAt: NOW - daysAgo * DAY_MS,
      summary: { ...summary, netAreaHa },
      ...changes,
    });
  const MISSIONS = [
    run('Plough', 9, 1),
    run('Harrow', 5, 2, { machineId: 'spare', machineName: 'Spare' }),
    run('Roll', 1, 4, { fieldId: 'marsh', fieldName: 'Marsh' }),
    aMission({ state: 'running' }),
  ];
  const day = (daysAgo) => String(new Date(NOW - daysAgo * DAY_MS).setHours(0, 0, 0, 0));
  const total = () => screen.getByLabelText(/^Net area/);
  const openLogbook = (missions, actions) =>
    renderScreen(LogbookScreen, { state: { missions }, actions, services: { shareFile } });

  test.each([
    [{}, '7.00'],
    [{ Machine: 'tractor' }, '5.00'],
    [{ Field: 'long-acre' }, '3.00'],
    [{ From: day(5) }, '6.00'],
    [{ From: day(5), To: day(5) }, '2.00'],
  ])('filtered by %j totals %s ha, and so does its CSV', async (filters, areaHa) => {
    await openLogbook(MISSIONS);
    Object.entries(filters).forEach(([label, value]) => choose(label, value));
    expect(total()).toHaveAccessibleName(`Net area: ${areaHa} ha`);

    await press('Export CSV');
    const rows = Papa.parse(sharedText(), { header: true }).data;
    expect(rows.reduce((sum, row) => sum + Number(row['Net area (ha)']), 0)).toBe(Number(areaHa));
  });

  test('clears filters that match nothing, and opens a report', async () => {
    const { navigation } = await openLogbook(MISSIONS);
    choose('Machine', 'spare');
    choose('Field', 'marsh');
    await press('Clear filters');
    fireEvent.press(screen.getByText('Harrow'));
    expect(navigation.navigate).toHaveBeenCalledWith('Report', { missionId: 'Harrow' });
  });

  test('asks for each missing summary once, and says when its totals leave one out', async () => {
    const unmeasured = ['Mow', 'Ted'].map((id) => run(id, 0, 0, { summary: null }));
    const { actions, change } = await openLogbook([...MISSIONS, ...unmeasured], {
      loadReport: refusing('The server is down.'),
    });
    expect(actions.loadReport.mock.calls).toEqual([['Mow'], ['Ted']]);

    await change('missions', 'Mow', { summary });
    expect(total()).toHaveAccessibleName('Net area: 7.40 ha');
    expect(screen.getByText(/leave out 1 mission not yet measured/)).toBeOnTheScreen();
  });

  test('says what to do while it is empty', async () => {
    await openLogbook([aMission()]);
    expect(screen.getByText('No work recorded yet')).toBeOnTheScreen();
  });
});
