import { rangesOf } from '@swathline/domain/sequence.js';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { checkKit } from '../kitCheck/checkKit.js';
import { pairStandIn } from '../kitCheck/pairStandIn.js';
import { checksWithout } from '../standins/machine/commandGuard.js';
import { runScript } from './runScript.js';

const onPost = (spoil) => (machine) => machine.on('post', (body) => spoil(body, machine));

const FAULTY_KITS = [
  {
    flaw: 'does not use its secret',
    duty: 'pairing',
    detail: /kitUplink with 401/,
    secret: 'mislaid',
  },
  {
    flaw: 'never deletes a plan',
    duty: 'plans',
    detail: /replaced plan \w+ leave/,
    spoil: ({ plans }) => Object.assign(plans, { delete: () => false }),
  },
  {
    flaw: 'sends each ack only once',
    duty: 'acks',
    detail: /not sent again/,
    spoil: onPost(({ acks }, { outbox }) => outbox.settle({ acks }, {})),
  },
  {
    flaw: 'forgets points before they are received',
    duty: 'back-fill',
    detail: /all of points \d+ to \d+/,
    spoil: onPost(({ points = [] }, { outbox }) =>
      outbox.settle({}, { received: { points: rangesOf(points) } }),
    ),
  },
  {
    flaw: 'moves on an expired command',
    duty: 'expiry',
    detail: /Resume that expired .* now running/,
    checks: checksWithout('expiry'),
  },
  {
    flaw: 'acts on the same command twice',
    duty: 'duplicates',
    detail: /repeated Pause acted again/,
    checks: checksWithout('duplicate'),
  },
  {
    flaw: 'lets an older Resume undo a Pause',
    duty: 'ordering',
    detail: /Pause had overtaken was acked/,
    checks: checksWithout('stopCount'),
  },
  {
    flaw: 'starts while latched',
    duty: 'latch',
    detail: /Start after an Emergency Stop was acked/,
    checks: checksWithout('latch'),
  },
  {
    flaw: 'makes up a level for its engine',
    duty: 'telemetry',
    detail: /dropped systems\[engine\]: level must be one of/,
    spoil: onPost(({ state }) => Object.assign(state.systems?.engine ?? {}, { level: 'fine' })),
  },
];

describe('the kit check', { concurrency: true }, () => {
  test('warns that it starts missions, and passes a sound kit on every duty', async () => {
    const { status, stdout } = await runScript('check:kit', [
      '--run',
      'node test/kitCheck/standIn.js',
    ]);
    assert.match(stdout, /^WARNING: this check STARTS MISSIONS/);
    assert.match(stdout, /^BASE=http:\/\/127\.0\.0\.1:\d+\nCODE=\w{5}-\w{5}$/m);
    for (const { duty } of FAULTY_KITS) assert.match(stdout, new RegExp(`^PASS +${duty}$`, 'm'));
    assert.equal(status, 0);
  });

  test('ends with a failure when the kit crashes', async () => {
    const { status, stdout } = await runScript('check:kit', ['--run', 'exit 3']);
    assert.match(stdout, /^FAIL +pairing +The kit's command ended with status 3\.$/m);
    assert.doesNotMatch(stdout, /PASS/);
    assert.equal(status, 1);
  });

  for (const { flaw, duty, detail, spoil, ...options } of FAULTY_KITS) {
    test(`fails a kit that ${flaw}, on ${duty} alone`, async (t) => {
      async function onReady(pairing) {
        const machine = await pairStandIn({ ...pairing, ...options });
        t.after(() => machine.stop());
        spoil?.(machine);
      }
      const failures = {};
      for await (const verdict of checkKit({ onReady })) {
        if (verdict.result === 'fail') failures[verdict.duty] = verdict.detail;
      }
      assert.deepEqual(Object.keys(failures), [duty], JSON.stringify(failures));
      assert.match(failures[duty], detail);
    });
  }
});
