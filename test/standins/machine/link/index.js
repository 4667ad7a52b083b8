import { isAfter } from '@swathline/domain/sequence.js';
import { answerCommand } from '../commandGuard.js';
import { readSystems } from '../systems.js';
import { createConnection } from './connection.js';
import { createDownlink } from './downlink.js';
import { createPlanLoader } from './planLoader.js';
import { createUplink } from './uplink.js';

// A little under 5 s, so that the post at 5 s carries them.
const SYSTEMS_EVERY_MS = 4500;

/** Connects a kit to the server until `close`. `tick` is to be called once a second. */
export function openLink(kit, { base, secret, checks, cameras }) {
  const connection = createConnection(base, secret);
  const uplink = createUplink(connection, { compose, onReply });
  const downlink = createDownlink(connection, obey);
  const followPlans = createPlanLoader(connection, kit, uplink.postNow);
  let systemsDueAt = 0;
  let changedAt = 0;
  let open = true;

  function systemsReport() {
    const working = !kit.faults.has('cameraUnavailable');
    return {
      systems: readSystems(kit),
      cameras: Object.fromEntries(cameras.map(({ id }) => [id, working])),
    };
  }

  function compose({ withPoints }) {
    if (!open || kit.clock.latest() === null) return { v: 1 };
    if (withPoints && !kit.underWay) kit.recordPoint();
    const body = {
      v: 1,
      state: { ...kit.nextState(), ...(performance.now() >= systemsDueAt && systemsReport()) },
      ...kit.outbox.contents({ withPoints }),
    };
    kit.emit('post', body);
    return body;
  }

  function onReply({ body, reply, sentAt, stored }) {
    kit.clock.hear(reply.serverTime, sentAt);
    kit.emit('reply', { body, reply, stored });
    if (stored) {
      const caughtUp = kit.outbox.settle(body, reply);
      if (body.state?.systems && sentAt >= changedAt) systemsDueAt = sentAt + SYSTEMS_EVERY_MS;
      if (body.state && isAfter(body.state, kit.storedState)) kit.storedState = body.state;
      const overtaken = body.points && sentAt < changedAt;
      if (!body.state || !caughtUp || overtaken) uplink.postNow();
    }
    obey(reply);
  }

  function obey(message) {
    for (const command of message.commands ?? []) answerCommand(command, kit, checks);
    followPlans(message);
  }

  function onNews() {
    changedAt = performance.now();
    systemsDueAt = 0;
    uplink.postNow();
  }

  function tick() {
    downlink.tick();
    uplink.tick();
    if (kit.outbox.hasAcks()) uplink.postNow();
  }

  kit.on('news', onNews);
  tick();

  return {
    tick,
    close() {
      open = false;
      kit.off('news', onNews);
      connection.close();
    },
  };
}
