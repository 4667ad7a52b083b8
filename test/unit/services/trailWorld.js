import { setImmediate as settle } from 'node:timers/promises';
import { PIECE_POINTS } from '@swathline/domain/trail/piece.js';
import { createMachineFeed } from '../../../functions/services/stream/machineFeed.js';
import { extendTrail } from '../../../functions/services/uplink/trail.js';
import { unanswered } from '../../../src/services/failure.js';
import { createStreamDecoder } from '../../../src/services/streamDecoder.js';
import { createCore } from '../../../src/store/core.js';
import { createTrails } from '../../../src/store/trails.js';

/** The server's own trail code, on documents in memory. */
function createServer() {
  const machine = { id: 'tractor', currentMissionId: 'job', cameras: [] };
  const live = { heard: {}, pieceCount: 0, systems: {}, energyPct: null, energyUse: { km: 0 } };
  const pieces = [];
  const visit = {
    machine,
    live,
    tx: { create: (ref, piece) => pieces.push(piece), update() {} },
    farm: { pieces: () => ({ doc() {} }), mission() {} },
    ownMission: (id) => ({ id }),
  };
  return {
    machine,
    store: (points) => extendTrail(visit, points, points),
    documents: () => structuredClone([machine, live]),
    getTrail: ({ after }) => ({
      pieceCount: live.pieceCount,
      pieces: pieces.filter(({ n }) => n > after),
      open: live.open?.points ?? '',
    }),
  };
}

/**
 * A kit, the server and a phone that follows the trail, with no time and no network: whatever is on
 * its way arrives only when one of `steps` says so. A step's number picks among what is waiting.
 */
export function createTrailWorld(skipWait) {
  const server = createServer();
  const [driven, unsent, requests, answers] = [[], [], [], []];
  const read = (name, request) =>
    new Promise((answer, fail) => requests.push({ request, answer, fail }));
  const core = createCore({ wallClock: Date.now, api: { read } });
  core.set({ missions: { job: { machineId: 'tractor' } } });
  const trails = createTrails(core);
  const pick = (list, n) => list.splice(n % list.length, 1);
  let stream;

  const steps = {
    drive() {
      if (!server.machine.currentMissionId) return;
      const seq = driven.length + 1;
      driven.push({ boot: 1, seq, ts: seq * 1000, missionId: 'job', lat: 52, lon: 5 + seq / 1e5 });
      unsent.push(driven.at(-1));
    },
    driveFar: () => Array.from({ length: PIECE_POINTS - 2 }, steps.drive),
    postNewest: (n) => server.store(unsent.splice(n % unsent.length)),
    endMission: () => Object.assign(server.machine, { currentMissionId: null }),
    reconnect() {
      stream = { feed: createMachineFeed(0), decode: createStreamDecoder(), messages: [] };
      steps.hearChange();
    },
    hearChange: () => stream.messages.push(stream.feed(...server.documents())),
    deliverMessage() {
      const message = stream.messages.shift();
      if (message) trails.take(stream.decode(message));
    },
    serveRequest(n) {
      for (const { request, answer } of pick(requests, n)) {
        answers.push(answer.bind(null, server.getTrail(request)));
      }
    },
    loseRequest(n) {
      pick(requests, n).forEach(({ fail }) => fail(unanswered()));
      return settle();
    },
    deliverAnswer(n) {
      pick(answers, n).forEach((deliver) => deliver());
      return settle();
    },
    letTimePass() {
      skipWait();
      return settle();
    },
  };

  steps.reconnect();
  return {
    steps,
    driven,
    shown: () => core.get().trails.job,
    close: trails.follow('job'),
    async heal() {
      await steps.postNewest(0);
      steps.hearChange();
      while (stream.messages.length) steps.deliverMessage();
      await steps.letTimePass();
      while (requests.length + answers.length) {
        steps.serveRequest(0);
        await steps.deliverAnswer(0);
      }
    },
  };
}
