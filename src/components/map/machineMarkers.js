import { isWithin, toScreen } from './view.js';

const CROWDED_DP = 36;
const NAME_DP = { perLetter: 7.5, widest: 140, below: 56 };

function groupsOf(machines, view) {
  const groups = [];
  for (const machine of machines) {
    const { x, y } = toScreen(view, machine.position);
    if (!isWithin(view, { x, y }, -CROWDED_DP)) continue;
    const near = groups.find(
      (group) => Math.abs(group.x - x) < CROWDED_DP && Math.abs(group.y - y) < CROWDED_DP,
    );
    if (near) near.members.push(machine);
    else groups.push({ x, y, members: [machine] });
  }
  return groups;
}

const nameWidthOf = ({ members }) =>
  members.length > 1
    ? 0
    : Math.min(NAME_DP.widest, (members[0].name.length + 2) * NAME_DP.perLetter);

/** A name hangs below its marker, so it needs that room to be free of other markers and names. */
function hasRoomForName(group, groups) {
  return groups.every((other) => {
    const below = other.y - group.y;
    if (other === group || below < 0 || below > NAME_DP.below) return true;
    const otherWidth = Math.max(CROWDED_DP, below < NAME_DP.below / 2 ? nameWidthOf(other) : 0);
    return Math.abs(other.x - group.x) > (nameWidthOf(group) + otherWidth) / 2;
  });
}

/** A marker for each machine in view. Machines that would hide each other share one, with a count. */
export function machineMarkers(machines, view, named) {
  const groups = groupsOf(machines, view);
  return groups.map((group) => {
    const [{ id, name, position, headingDeg, live }] = group.members;
    const count = group.members.length;
    if (count > 1) {
      const allLive = group.members.every((machine) => machine.live);
      return { id, kind: 'group', position, count, live: allLive, label: `${count} machines` };
    }
    return {
      id,
      kind: 'machine',
      position,
      headingDeg: headingDeg ?? 0,
      live,
      label: `${name}, ${live ? 'live' : 'last known'} position`,
      caption: named && hasRoomForName(group, groups) ? name : null,
    };
  });
}
