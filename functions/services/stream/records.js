import { mayUseMachine } from '@swathline/domain/access.js';
import { list, watchQuery } from '../../models/database.js';
import { readMarks } from '../../models/paths.js';
import { changedSince, newestSince } from '../../models/queries.js';
import { alertView, implementView, missionView, readMarkView } from '../../models/views.js';

// A small first page fills the screen soon; the rest follows in large ones.
const PAGE = { first: 200, later: 1000 };

const VIEWS = {
  missions: missionView,
  alerts: alertView,
  implements: implementView,
  readMarks: readMarkView,
};

const collectionOf = ({ farm, member }, kind) =>
  kind === 'readMarks' ? readMarks(member.id) : farm[kind];

const shownTo = ({ member }, kind, records) =>
  records
    .filter(({ machineId }) => !machineId || mayUseMachine(member, machineId))
    .map(VIEWS[kind]);

/** One page of the records changed after `since`, newest first, and the cursor to the next. */
export async function pageOfChanges(caller, { kind, since, cursor }) {
  const size = cursor ? PAGE.later : PAGE.first;
  const query = newestSince(collectionOf(caller, kind), since).limit(size);
  const records = await list(cursor ? query.startAfter(cursor.updatedAt, cursor.id) : query);
  const last = records[size - 1];
  return {
    records: shownTo(caller, kind, records),
    cursor: last ? { updatedAt: last.updatedAt, id: last.id } : null,
  };
}

export const watchChanges = (caller, kind, since, onRecords, onError) =>
  watchQuery(
    changedSince(collectionOf(caller, kind), since),
    (records) => onRecords(shownTo(caller, kind, records)),
    onError,
  );
