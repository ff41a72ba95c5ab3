import { dequal } from 'dequal/lite';

import { activeList, findDay } from '../rules/copy';
import type { Copy, Stamps } from '../schemas/copy.schema';
import type { Intent } from '../schemas/edit.schema';

/** The stamp of when a list became active, or stopped being so. */
export const STATUS_KEY = 'status';

export function fieldKey(id: string, field: string): string {
  return `${id}.${field}`;
}

export function idsWrittenAfter(stamps: Stamps, at: number): Set<string> {
  const keys = Object.entries(stamps).filter(([, written]) => written > at);
  return new Set(keys.map(([key]) => key.slice(0, key.indexOf('.'))));
}

/** Writes one edit's fields to one document; per field, the edit made last wins. */
export class FieldWriter {
  readonly stamps: Stamps;
  /** A later edit had already given some field another value. */
  lost = false;
  private readonly at: number;

  constructor(stamps: Stamps, at: number) {
    this.stamps = { ...stamps };
    this.at = at;
  }

  /** Returns the value that stands. A tie goes to this edit, the later arrival. */
  write<T>(key: string, held: T, sent: T): T {
    if (this.at >= (this.stamps[key] ?? 0)) {
      this.stamps[key] = this.at;
      return sent;
    }
    this.lost ||= !dequal(held, sent);
    return held;
  }

  writeAll<T extends object>(id: string, held: T, sent: Partial<T>): T {
    const result = { ...held };
    for (const field of Object.keys(sent) as (keyof T & string)[]) {
      const value = sent[field];
      if (value !== undefined)
        result[field] = this.write(fieldKey(id, field), held[field], value);
    }
    return result;
  }
}

function stampsUnder(copy: Copy, intent: Intent): Stamps | undefined {
  if ('date' in intent) return findDay(copy, intent.date)?.stamps;
  return intent.kind === 'changeProfile'
    ? copy.profile?.stamps
    : activeList(copy)?.stamps;
}

/** An edit is never earlier than the values its device was looking at, whatever the clock says. */
export function editTime(copy: Copy, intent: Intent, now: number): number {
  return Object.values(stampsUnder(copy, intent) ?? {}).reduce(
    (a, b) => Math.max(a, b),
    now,
  );
}
