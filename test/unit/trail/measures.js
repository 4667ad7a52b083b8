import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { distanceToSegment, frameAt } from '@swathline/domain/geometry/frame.js';
import { planeAt, regionAreaHa } from '@swathline/domain/geometry/plane.js';
import { drawTrail } from '@swathline/domain/trail/drawing.js';
import { positionOf } from '@swathline/domain/trail/piece.js';
import { FillRule, union } from 'clipper2-ts';
import { readTrack } from '../../standins/machine/driving/trackJob.js';

export const NEEDS_FIELD_DATA = { skip: !process.env.FIELD_DATA && 'FIELD_DATA is not set' };

/** A logged drive with its reference figures, its `points` and, if it has one, its `field`. */
export async function loggedDrive(name) {
  const path = (file) => join(process.env.FIELD_DATA, 'tracks', file);
  const json = (file) => JSON.parse(readFileSync(path(file), 'utf8'));
  const entry = json('index.json').find(({ file }) => file === `${name}.csv`);
  const track = await readTrack(path(entry.file));
  const points = track.map((fix, seq) => ({ ...fix, boot: 1, seq, crossTrackCm: 0 }));
  return { ...entry, track, points, field: entry.boundary && json(entry.boundary).geometry };
}

export function assertNear(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not ${expected} ± ${tolerance}`,
  );
}

export function unitedHa(polygons) {
  const region = polygons.length > 0 ? planeAt(polygons[0][0][0]).toRegion(polygons) : [];
  return regionAreaHa(union(region, FillRule.NonZero));
}

/** The lines that the map draws for trails, and the area that it paints. */
export function drawn(...trails) {
  const drawings = trails
    .map((trail) => drawTrail({ pieces: [], open: [], widthM: 10, ...trail }))
    .flatMap(({ sealed, open }) => [...sealed, open]);
  return {
    lines: drawings.flatMap((drawing) => drawing.lines),
    paintedHa: unitedHa(drawings.flatMap((drawing) => drawing.swath)),
  };
}

export function furthestOffM(points, lines) {
  const { toXY } = frameAt(positionOf(points[0]));
  const steps = lines.flatMap((line) =>
    line.slice(1).map((to, index) => [line[index], to].map(toXY)),
  );
  const offM = (place) =>
    Math.min(...steps.map(([from, to]) => distanceToSegment(place, from, to)));
  return Math.max(...points.map((point) => offM(toXY(positionOf(point)))));
}
