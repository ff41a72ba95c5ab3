import fc from 'fast-check';

import { LINK_STATES } from './link';
import { MOVES } from './moves';
import { play, type Step } from './world';

/** `SCHEDULES=10000 npx jest test/sync` for a long run. */
const SCHEDULES = Number(process.env.SCHEDULES ?? 150);

const device = fc.nat(2);
const step: fc.Arbitrary<Step> = fc.oneof(
  {
    weight: 14,
    arbitrary: fc.record({
      device,
      move: fc.constantFrom(...MOVES),
      day: fc.constantFrom(0, 0, 0, 0, -1, 1),
      choice: fc.nat(59),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      device,
      link: fc.constantFrom('offline' as const, ...LINK_STATES),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      device,
      waitMinutes: fc.constantFrom(30, 1000, 1440),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      device,
      skewMinutes: fc.constantFrom(0, 7, -90, 1200, -1200),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ device, restart: fc.constant(true as const) }),
  },
);
const everySchedule = fc.asyncProperty(
  fc.array(step, { maxLength: 90, size: 'max' }),
  play,
);

// No retry may fire by the wall clock, or a seed would not name one run.
beforeAll(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test(
  `three devices keep every promise over ${SCHEDULES} schedules`,
  () =>
    fc.assert(everySchedule, {
      seed: 20270310,
      numRuns: SCHEDULES,
      unbiased: true,
    }),
  SCHEDULES * 400,
);

type Rule = (...parameters) => ReturnType<jest.Mock>;

/** Puts a faulty function in a rule's place, for one test. */
function replace(
  owner: Record<string, Rule>,
  name: string,
  faulty: (real: Rule) => Rule,
): void {
  const real = owner[name]!;
  jest.spyOn(owner, name).mockImplementation(faulty(real));
}

test.each([
  {
    promise: 'converge',
    rule: 'a device keeps the highest revision',
    takeOut: () =>
      replace(
        require('../../core/rules/copy'),
        'mergeCopy',
        merge => (held, sent) => {
          const dates = sent.days?.map(({ date }) => date) ?? [];
          return merge(
            {
              ...held,
              days: held.days.filter(({ date }) => !dates.includes(date)),
            },
            sent,
          );
        },
      ),
  },
  {
    promise: 'announced',
    rule: 'the queue is on disk',
    takeOut: () =>
      replace(
        require('../../src/storage/localCopy'),
        'saveLocalCopy',
        save => (shelf, before, after) =>
          save(shelf, before, { ...after, queue: [] }),
      ),
  },
  {
    promise: 'replay',
    rule: 'a replay gets its first verdict',
    takeOut: () =>
      replace(
        require('../../core/edits/settle'),
        'settleEdits',
        settle =>
          (account, ...rest) =>
            settle({ ...account, receipts: new Map() }, ...rest),
      ),
  },
  {
    promise: 'limit',
    rule: 'a locked list caps its ticks',
    takeOut: () =>
      replace(
        require('../../core/edits/openDay'),
        'openDay',
        open =>
          (...parameters) => {
            const day = open(...parameters);
            return { ...day, plan: { ...day.plan, locked: false } };
          },
      ),
  },
  {
    promise: 'starred',
    rule: 'a day has one starred portion',
    takeOut: () =>
      replace(
        require('../../core/rules/starred'),
        'mayBeEaten',
        () => () => true,
      ),
  },
  {
    promise: 'past',
    rule: 'a change of list is a new version',
    takeOut: () =>
      replace(
        require('../../core/edits/versions'),
        'versionsFor',
        () =>
          (copy, list, _, { revision }) => [
            { date: copy.versions[0]?.date ?? '2027-03-08', list, revision },
          ],
      ),
  },
  {
    promise: 'lastWriter',
    rule: 'the edit made last wins',
    takeOut: () =>
      replace(
        require('../../core/edits/stamps').FieldWriter.prototype,
        'write',
        () =>
          (...parameters) =>
            parameters[2],
      ),
  },
])(
  'the check "$promise" fires without the rule that $rule',
  async ({ promise, takeOut }) => {
    takeOut();
    const run = await fc.check(everySchedule, {
      seed: 1,
      numRuns: 2000,
      unbiased: true,
      endOnFailure: true,
    });
    expect(run.errorInstance).toEqual(new Error(`Broken promise: ${promise}`));
  },
);
