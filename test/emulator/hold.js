// The script that `firebase emulators:exec` runs. It holds the emulators up until the launcher's end
// of its input closes, so they stop even when the launcher is killed outright.

import { rm, writeFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';

await writeFile('ready', '');
await text(process.stdin);

// The CLI's own shutdown waits for every stream to end, and an open app renews its stream for ever.
// So Java, which has a process group of its own, is asked to go, and the CLI's group is killed.
await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/shutdown`, { method: 'POST' });
await rm(process.env.STACK_FOLDER, { recursive: true, force: true });
process.kill(0, 'SIGKILL');
