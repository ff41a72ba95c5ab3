import { setImmediate as settled } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { dateIn } from '../../core/helpers/calendar.helper';
import { EMPTY_COPY, mergeCopy } from '../../core/rules/copy';
import type { Edit, EditReply, Refusal } from '../../core/schemas/edit.schema';
import {
  selectClockOffset,
  selectQueue,
  selectRefused,
} from '../../src/store/copy.slice';
import { submitEdit } from '../../src/store/edit.thunks';
import { selectCopy } from '../../src/store/selectors';
import { completeSignIn } from '../../src/store/session.thunks';
import { openDevice, type TestDevice } from '../device';
import { Ledger } from '../ledger';
import { ISTANBUL } from '../lists';

import { checkArrival, ensure, sameCopy } from './checks';
import { Link, type LinkState } from './link';
import { intentFor, type Move, tightList } from './moves';

export type Step = { device: number } & (
  | Move
  | { link: LinkState }
  | { waitMinutes: number }
  | { skewMinutes: number }
  | { restart: true }
);

type Phone = { app: TestDevice; link: Link; skew: number };

/** `trueTime` is null where the device's clock was changed since it last heard the server's. */
type Made = { phone: Phone; trueTime: number | null; verdict?: Refusal | null };

const USER = {
  id: 'owner',
  email: null,
  authMethod: 'password',
  createdAt: 0,
} as const;

/** One account on three devices, each running the app's real store and queue. */
class World {
  private readonly ledger = new Ledger(tightList('first'));
  private readonly phones: Phone[] = [];
  private readonly made = new Map<string, Made>();
  private readonly lastTicks = new Map<
    string,
    { trueTime: number; eaten: boolean }
  >();

  async start(): Promise<void> {
    for (const skew of [0, 40 * 60_000, -25 * 60_000]) {
      const phone = {
        link: new Link(this.ledger, edits => this.receive(edits)),
        skew,
      } as Phone;
      this.phones.push(phone);
      await this.launch(phone);
      await phone.app.dispatch(
        completeSignIn({ accessToken: 'token', user: USER }),
      );
    }
    await settled();
  }

  async take(step: Step, index: number): Promise<void> {
    const phone = this.phones[step.device]!;
    this.ledger.now +=
      5000 + ('waitMinutes' in step ? step.waitMinutes * 60_000 : 0);
    if ('move' in step) this.edit(phone, step, `new${index}`);
    if ('link' in step) this.connect(phone, step.link);
    if ('skewMinutes' in step) phone.skew = step.skewMinutes * 60_000;
    if ('skewMinutes' in step || 'waitMinutes' in step)
      this.phones.forEach(({ app }) => app.setVisible(true));
    if ('restart' in step) {
      phone.app.close();
      await this.launch(phone);
    }
    await settled();
  }

  async heal(): Promise<void> {
    this.phones.forEach(phone => this.connect(phone, 'online'));
    await settled();
    for (const [id, { phone, verdict }] of this.made) {
      ensure(
        'announced',
        verdict === null ||
          phone.app.select(selectRefused).some(({ edit }) => edit.id === id),
      );
    }
    for (const { app } of this.phones) {
      ensure(
        'converge',
        app.select(selectQueue).length === 0 &&
          sameCopy(app.select(selectCopy), this.ledger.copy),
      );
    }
  }

  close(): void {
    this.phones.forEach(({ app }) => app.close());
  }

  /** The store takes any failure of a request for the network's, so a broken promise is kept here. */
  broken: unknown;

  private async launch(phone: Phone): Promise<void> {
    const now = () => this.ledger.now + phone.skew;
    phone.app = await openDevice(phone.link.backend(), {
      now,
      storage: phone.app?.storage,
    });
  }

  private connect({ app, link }: Phone, state: LinkState): void {
    link.set(state);
    app.announceNetwork(state !== 'offline');
  }

  private edit(phone: Phone, move: Move, freshId: string): void {
    const { app } = phone;
    const intent = intentFor(app.store.getState(), move, freshId);
    if (!intent || app.dispatch(submitEdit(intent))) return;
    const { edit } = app.select(selectQueue).at(-1)!;
    const isTrue =
      app.select(selectClockOffset) + phone.skew === 0 &&
      edit.at <= this.ledger.now;
    this.made.set(edit.id, {
      phone,
      trueTime: isTrue ? this.ledger.now : null,
    });
  }

  private receive(edits: Edit[]): EditReply {
    const replies = edits.map(edit => {
      const before = this.ledger.copy;
      const reply = this.ledger.settle([edit]);
      try {
        this.check(before, edit, reply.verdicts[0]!.refusal);
      } catch (error) {
        this.broken ??= error;
      }
      return reply;
    });
    this.phones.forEach(({ link }) => link.push());
    return {
      verdicts: replies.flatMap(reply => reply.verdicts),
      changes: replies.reduce(
        (all, reply) => mergeCopy(all, reply.changes),
        EMPTY_COPY,
      ),
      now: this.ledger.now,
    };
  }

  private check(
    before: Ledger['copy'],
    edit: Edit,
    refusal: Refusal | null,
  ): void {
    const made = this.made.get(edit.id)!;
    const { copy, now } = this.ledger;
    if (made.verdict !== undefined)
      return ensure(
        'replay',
        sameCopy(before, copy) && isDeepStrictEqual(made.verdict, refusal),
      );

    made.verdict = refusal;
    checkArrival(before, copy, edit, refusal, dateIn(ISTANBUL, now));
    if (edit.kind !== 'tick' || refusal) return;
    for (const key of edit.rows.map(row => edit.date + row.itemId)) {
      const last = this.lastTicks.get(key);
      if (made.trueTime === null) this.lastTicks.delete(key);
      else if (last && last.trueTime > made.trueTime)
        ensure('lastWriter', last.eaten === edit.eaten);
      else
        this.lastTicks.set(key, { trueTime: made.trueTime, eaten: edit.eaten });
    }
  }
}

/** Plays a schedule, lets every device reconnect, and throws on the first broken promise. */
export async function play(steps: Step[]): Promise<void> {
  const world = new World();
  try {
    await world.start();
    for (const [index, step] of steps.entries()) await world.take(step, index);
    await world.heal();
  } catch (error) {
    world.broken ??= error;
  }
  world.close();
  if (world.broken) throw world.broken;
}
