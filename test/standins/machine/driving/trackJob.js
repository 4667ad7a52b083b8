import { frameAt } from '@swathline/domain/geometry/frame.js';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { rounded } from '../readings.js';
import { createAreaMeter } from './progress.js';
import { between, headingDeg } from './vectors.js';

/** Reads a log with the columns `ts`, `lat`, `lon` and perhaps `working`, for `machine.track`. */
export async function readTrack(path) {
  const { data } = Papa.parse(await readFile(path, 'utf8'), { header: true, skipEmptyLines: true });
  return data.map(({ ts, lat, lon, working }) => ({
    ts: Date.parse(ts),
    lat: Number(lat),
    lon: Number(lon),
    working: working === '1',
  }));
}

function workedLines(track) {
  const lines = [];
  track.forEach(({ lon, lat, working }, index) => {
    if (track[index - 1]?.working) lines.at(-1).push([lon, lat]);
    else if (working) lines.push([[lon, lat]]);
  });
  return lines;
}

/** Replays a log, one fix a second and none made up in between. */
export function createTrackJob(plan, track) {
  const { toXY } = frameAt([track[0].lon, track[0].lat]);
  const places = track.map(({ lon, lat }) => toXY([lon, lat]));
  const areaHa = createAreaMeter(plan, workedLines(track));
  let index = 0;
  let elapsedS = 0;
  let workedM = 0;

  const done = () => index === track.length - 1;

  function pose() {
    const { ts, ...fix } = track[index];
    const before = Math.max(0, index - 1);
    const seconds = Math.max(1, (ts - track[before].ts) / 1000);
    return {
      ...fix,
      headingDeg: headingDeg(places[before], places[index]),
      speedKmh: rounded((between(places[before], places[index]) / seconds) * 3.6, 1),
      crossTrackCm: 0,
    };
  }

  function step(seconds) {
    const poses = [];
    elapsedS += seconds;
    while (!done() && index < Math.round(elapsedS)) {
      if (track[index].working) workedM += between(places[index], places[index + 1]);
      index += 1;
      poses.push(pose());
    }
    return poses;
  }

  return { pose, step, done, areaDoneHa: () => areaHa(workedM, done()) };
}
