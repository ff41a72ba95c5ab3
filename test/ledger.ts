import { settleEdits } from '../core/edits/settle';
import { dateIn } from '../core/helpers/calendar.helper';
import { activeList, EMPTY_COPY, findDay, mergeCopy } from '../core/rules/copy';
import { menuOn } from '../core/rules/menu';
import { planOn } from '../core/rules/plan';
import type { Group } from '../core/schemas/basics.schema';
import type { Copy, Profile } from '../core/schemas/copy.schema';
import type {
  Edit,
  EditReply,
  Intent,
  Refusal,
} from '../core/schemas/edit.schema';
import type { DietList } from '../core/schemas/list.schema';

import { stamped } from './account';
import { save, TODAY } from './intents';
import { ISTANBUL, istanbul } from './lists';

/** One account judged by the core rules, with no server around it. */
export class Ledger {
  copy: Copy = {
    ...EMPTY_COPY,
    profile: { theme: 'system', timeZone: ISTANBUL, stamps: {}, revision: 1 },
  };
  revision = 1;
  now = istanbul('03-10 07:00');
  receipts = new Map<string, Refusal | null>();

  constructor(list?: DietList) {
    const pasted = istanbul('03-08 09:00');
    if (list) this.settle([stamped(save(list), pasted)], pasted);
  }

  settle(edits: Edit[], now = this.now): EditReply {
    const account = { ...this, copy: this.copy as Copy & { profile: Profile } };
    const { reply, written, newReceipts, revision } = settleEdits(
      account,
      edits,
      now,
    );
    this.copy = mergeCopy(this.copy, written);
    this.revision = revision;
    newReceipts.forEach(({ editId, refusal }) =>
      this.receipts.set(editId, refusal),
    );
    return reply;
  }

  /** An edit that arrives now, a minute after the last; returns why it was refused, if it was. */
  apply(intent: Intent, madeAt?: string): Refusal['reason'] | null {
    this.now += 60_000;
    const edit = stamped(intent, madeAt ? istanbul(madeAt) : this.now);
    return this.settle([edit]).verdicts[0]!.refusal?.reason ?? null;
  }

  at(dayAndTime: string): this {
    this.now = istanbul(dayAndTime);
    return this;
  }

  get list(): DietList {
    return activeList(this.copy)!.list;
  }

  menu(date = TODAY) {
    const today = dateIn(ISTANBUL, this.now);
    return menuOn(
      planOn(this.copy.versions, date, today),
      date,
      findDay(this.copy, date),
    );
  }

  /** "2/3": eaten and allowed. */
  box(group: Group, date = TODAY): string {
    const { eaten, allowed } = this.menu(date).totals[group];
    return `${eaten}/${allowed}`;
  }
}
