import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';
import AdmZip from 'adm-zip';

const isMainFile = (path) => basename(path).toUpperCase() === 'TASKDATA.XML';

/** An unzipped export travels with the external files beside it. */
function zipBeside(path) {
  const zip = new AdmZip();
  for (const name of readdirSync(dirname(path)).filter((other) => /\.xml$/i.test(other))) {
    zip.addLocalFile(join(dirname(path), name));
  }
  return zip.toBuffer();
}

/** A planner entry that carries one file. */
export function fileEntry(path, id = basename(path)) {
  const bytes = isMainFile(path) ? zipBeside(path) : readFileSync(path);
  return { id, file: { name: parse(path).name, base64: bytes.toString('base64') } };
}

/** An entry for each GeoJSON file, zip and unzipped ISOXML export under a folder. */
export function entriesInFolder(folder) {
  const paths = readdirSync(folder, { recursive: true }).sort();
  const exports = new Set(paths.filter(isMainFile).map(dirname));
  function isTask(path) {
    if (basename(path).startsWith('.')) return false;
    if (/\.json$/i.test(path)) return readFileSync(join(folder, path)).includes('"coordinates"');
    if (/\.xml$/i.test(path)) return isMainFile(path) || !exports.has(dirname(path));
    return /\.(geojson|zip)$/i.test(path);
  }
  return paths.filter(isTask).map((path) => fileEntry(join(folder, path), path));
}
