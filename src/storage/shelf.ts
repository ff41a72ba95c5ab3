import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import type { Pocket } from '../types/device.type';

import { changePocket } from './pocket';

/** JSON values under one prefix of the device's storage, written in the order given. */
export class Shelf {
  private readonly storage: AsyncStorage;
  private readonly prefix: string;
  private readonly pocket: Pocket | null;
  private unwritten = new Map<string, unknown>();
  private lastTurn: Promise<unknown> = Promise.resolve();
  private lastWrite = this.lastTurn;

  constructor(storage: AsyncStorage, prefix: string, pocket: Pocket | null) {
    this.storage = storage;
    this.prefix = prefix;
    this.pocket = pocket;
  }

  /** The type is taken on trust: only Denk writes here, in the format that `upgradeStorage` ensures. */
  read<Value>(key: string): Promise<Value | null> {
    return this.afterWrites(async () =>
      JSON.parse((await this.storage.getItem(this.prefix + key)) ?? 'null'),
    );
  }

  /** Every value whose key starts with `folder/`. */
  readFolder<Value>(folder: string): Promise<Value[]> {
    return this.afterWrites(async () => {
      const texts = await this.storage.getMany(
        await this.keysUnder(`${folder}/`),
      );
      return Object.values(texts).flatMap(text =>
        text === null ? [] : [JSON.parse(text)],
      );
    });
  }

  /** Null removes a key. What fails to be written is tried again with the next write. */
  write(entries: Record<string, unknown>): Promise<void> {
    Object.entries(entries).forEach(([key, value]) =>
      this.unwritten.set(this.prefix + key, value),
    );
    return this.inTurn(() => this.flush());
  }

  /** For a tab that may be closing: `emptyPocket` finishes its writes at the next launch. */
  pocketUnwritten(): void {
    if (this.unwritten.size === 0) return;
    changePocket(this.pocket, pocketed =>
      this.unwritten.forEach((value, key) => pocketed.set(key, value)),
    );
  }

  wipe(spared?: RegExp): Promise<void> {
    const isWiped = (key: string): boolean =>
      key.startsWith(this.prefix) &&
      !spared?.test(key.slice(this.prefix.length));
    return this.inTurn(async () => {
      changePocket(this.pocket, pocketed =>
        [...pocketed.keys()]
          .filter(isWiped)
          .forEach(key => pocketed.delete(key)),
      );
      const keys = [
        ...this.unwritten.keys(),
        ...(await this.keysUnder('')),
      ].filter(isWiped);
      keys.forEach(key => this.unwritten.delete(key));
      await this.storage.removeMany(keys);
    });
  }

  private async flush(): Promise<void> {
    const batch = [...this.unwritten];
    const kept = batch.filter(([, value]) => value !== null);
    const removed = batch.filter(([, value]) => value === null);
    // Removals come second: after a crash between the two, an edit is replayed, not lost.
    if (kept.length > 0) {
      await this.storage.setMany(
        Object.fromEntries(
          kept.map(([key, value]) => [key, JSON.stringify(value)]),
        ),
      );
    }
    if (removed.length > 0)
      await this.storage.removeMany(removed.map(([key]) => key));
    for (const [key, value] of batch) {
      if (this.unwritten.get(key) === value) this.unwritten.delete(key);
    }
    // What the pocket holds for these keys must not be replayed over them.
    changePocket(this.pocket, pocketed => {
      for (const [key] of batch) {
        if (pocketed.delete(key) && this.unwritten.has(key))
          pocketed.set(key, this.unwritten.get(key));
      }
    });
  }

  private async keysUnder(path: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key =>
      key.startsWith(this.prefix + path),
    );
  }

  /** Reads see every earlier write, but need not wait for each other. */
  private afterWrites<Result>(work: () => Promise<Result>): Promise<Result> {
    const reading = this.lastWrite.then(work, work);
    const finish = (): Promise<unknown> => reading.catch(() => undefined);
    this.lastTurn = this.lastTurn.then(finish, finish);
    return reading;
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(work, work);
    this.lastTurn = turn;
    this.lastWrite = turn;
    return turn;
  }
}
