import { posix } from 'node:path';
import { LIMITS } from '@swathline/domain/limits.js';
import { Refusal } from '@swathline/domain/refusal.js';
import AdmZip from 'adm-zip';
import { SIZE_LIMIT } from '../message.js';
import { nameOf } from '../text.js';
import { childrenOf, parseXml } from './parseXml.js';

const MAIN_FILE = 'TASKDATA.XML';
const MOST_FILES = 10_000;

/**
 * The top-level elements of a main file and its external files, and the names of those that are
 * `missing`. `beside(name)` gives the bytes of a file in the same folder, named in upper case.
 */
export function openTaskData(bytes, fileName, beside) {
  const root = parseXml(bytes, fileName);
  if (root.tag !== 'ISO11783_TASKDATA') {
    throw new Refusal(`${fileName} is not ISOXML task data. Send the zipped TASKDATA folder.`);
  }
  const names = childrenOf(root, 'XFR').map(({ A }) =>
    `${nameOf(A)}`.toUpperCase().replace(/(\.XML)?$/, '.XML'),
  );
  const files = [root];
  const missing = [];
  for (const name of new Set(names)) {
    const external = beside(name);
    if (external) files.push(parseXml(external, name));
    else missing.push(name);
  }
  return { children: files.flatMap(({ children = [] }) => children), missing };
}

function unzipping(step) {
  try {
    return step();
  } catch (error) {
    throw new Refusal(
      error.code === 'ERR_BUFFER_TOO_LARGE'
        ? 'The zip file unpacks to more than it declares. Export it again.'
        : 'The zip file is damaged or has a password. Export it again.',
    );
  }
}

/** Each set of task data in a zip, however deep it lies. Only the XML in use is unpacked. */
export function openZippedTaskData(bytes) {
  const zip = unzipping(() => new AdmZip(bytes));
  if (zip.getEntryCount() > MOST_FILES) {
    throw new Refusal(`The zip holds over ${MOST_FILES} files. Export it without the work logs.`);
  }
  const entries = new Map(
    unzipping(() => zip.getEntries())
      .filter(({ header }) => header.size > 0)
      .map((entry) => [
        posix.normalize(entry.entryName.replaceAll('\\', '/').toUpperCase()),
        entry,
      ]),
  );

  let unpacked = 0;
  function unpack(path) {
    const entry = entries.get(path);
    if (!entry) return null;
    // Unpacking stops at the declared size, so a false one gains nothing.
    unpacked += entry.header.size;
    if (unpacked > LIMITS.plannerBytes) {
      throw new Refusal(`The task data unpacks to over ${SIZE_LIMIT}. Export fewer tasks at once.`);
    }
    return unzipping(() => entry.getData());
  }

  const mains = [...entries.keys()].filter(
    (path) => posix.basename(path) === MAIN_FILE && !path.includes('_MACOSX/'),
  );
  if (mains.length === 0) {
    throw new Refusal(`The zip holds no ${MAIN_FILE}. Export the task as ISOXML or GeoJSON.`);
  }
  return mains
    .sort()
    .map((path) =>
      openTaskData(unpack(path), MAIN_FILE, (name) =>
        unpack(posix.join(posix.dirname(path), name)),
      ),
    );
}
