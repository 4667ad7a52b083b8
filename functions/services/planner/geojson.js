import { insideBoundary } from '@swathline/domain/geometry/boundary.js';
import { Refusal } from '@swathline/domain/refusal.js';
import { readField } from './field.js';
import { EXPORT_AS_WGS84, listOf, readLine } from './positions.js';
import { nameOf, numberOf } from './text.js';

// WGS84 under its three names, and ETRS89, which European registries publish as its equal.
const DEGREE_SYSTEMS = /(CRS:?84|\b4326|\b4979|\b4258)$/i;
const DEEPEST_NESTING = 8;
const SHAPE_TYPES = ['Point', 'LineString', 'Polygon'].flatMap((type) => [type, `Multi${type}`]);
const UNUSED_NOTE =
  'The file has other shapes with no known role. They are not treated as obstacles.';
const ROLES = ['boundary', 'path', 'guidance', 'obstacle'];

const lowerCaseKeys = (properties) =>
  Object.fromEntries(Object.entries(properties ?? {}).map(([k, v]) => [k.toLowerCase(), v]));

/** A shape that cannot be read may be the route or an obstacle, so it is never passed over. */
function geometriesOf(geometry, depth = 0) {
  if (!geometry) return [];
  if (SHAPE_TYPES.includes(geometry.type)) return [geometry];
  if (geometry.type !== 'GeometryCollection' || depth > DEEPEST_NESTING) {
    const type = nameOf(geometry.type);
    const found = type ? `the unknown type “${type}”` : 'a part with no type';
    throw new Refusal(`The file is not GeoJSON: it has ${found}. Export it as GeoJSON or ISOXML.`);
  }
  return [geometry.geometries].flat().flatMap((inner) => geometriesOf(inner, depth + 1));
}

function featuresOf(root) {
  const members = Array.isArray(root.features) ? root.features : [root];
  return members.filter(Boolean).map((member) => {
    const properties = lowerCaseKeys(member.properties);
    const role = nameOf(properties.role)?.toLowerCase();
    return {
      id: nameOf(member.id),
      name: nameOf(properties.name),
      role: ROLES.includes(role) ? role : null,
      widthM: numberOf(properties.widthm),
      geometries: geometriesOf(member.geometry === undefined ? member : member.geometry),
    };
  });
}

const isA = (type) => (geometry) => geometry.type === type || geometry.type === `Multi${type}`;

/** The coordinates of each single shape of a type, such as each polygon of a MultiPolygon. */
const shapesOf = (features, type) =>
  features
    .flatMap(({ geometries }) => geometries.filter(isA(type)))
    .flatMap((shape) => (shape.type === type ? [shape.coordinates] : listOf(shape.coordinates)));

/** The features of a type that claim a role, or else those that claim none. */
function playing(features, role, type) {
  const able = features.filter(({ geometries }) => geometries.some(isA(type)));
  const cast = able.filter((feature) => feature.role === role);
  return cast.length > 0 ? cast : able.filter((feature) => !feature.role);
}

const patternsOf = (features) =>
  features.flatMap((feature) =>
    shapesOf([feature], 'LineString').map((line) => ({ ...feature, line: readLine(line) })),
  );

function runsThrough(boundary, { line }) {
  const middle = line[0].map((degrees, axis) => (degrees + line.at(-1)[axis]) / 2);
  return [middle, line[0], line.at(-1)].some((position) => insideBoundary(boundary, position));
}

/** The tasks in parsed GeoJSON: one if it has a route, and otherwise one for each field. */
export function findGeoJsonTasks(root) {
  const features = featuresOf(root);
  const fields = playing(features, 'boundary', 'Polygon');
  const paths = playing(features, 'path', 'LineString');
  const guides = features.filter(({ role }) => role === 'guidance');
  const obstacles = features.filter(({ role }) => role === 'obstacle');
  const system = nameOf(root.crs?.properties?.name ?? root.crs?.properties?.code);
  const single = paths.length > 0 || fields.length < 2;
  const used = new Set([...fields, ...paths, ...guides, ...obstacles]);
  const unused = features.some((feature) => feature.geometries.length > 0 && !used.has(feature));

  function read(parts) {
    if (system && !DEGREE_SYSTEMS.test(system)) {
      throw new Refusal(`It uses the projected or local system ${system}. ${EXPORT_AS_WGS84}`);
    }
    if (parts.length === 0) {
      throw new Refusal('It has no field boundary. Export it with the field as a polygon.');
    }
    const field = readField({
      polygons: shapesOf(parts, 'Polygon'),
      areas: shapesOf(obstacles, 'Polygon'),
      marks: [
        ...shapesOf(obstacles, 'LineString'),
        ...shapesOf(obstacles, 'Point').map((at) => [at]),
      ],
    });
    const patterns = patternsOf(guides).filter((one) => single || runsThrough(field.boundary, one));
    return {
      field: { ...field, name: parts[0].name },
      lines: paths.length > 0 ? shapesOf(paths, 'LineString') : null,
      patterns,
      notes: unused ? [UNUSED_NOTE] : [],
      widthM: [...paths, ...parts, ...patterns].find(({ widthM }) => widthM)?.widthM,
    };
  }

  if (single) {
    return [{ key: '', name: fields[0]?.name ?? nameOf(root.name), read: () => read(fields) }];
  }
  return fields.map((field) => ({
    key: field.id ?? field.name ?? '',
    name: field.name,
    read: () => read([field]),
  }));
}
