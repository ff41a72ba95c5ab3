import type { Account, Settlement } from '../../../core/edits/settle';
import type { Edit } from '../../../core/schemas/edit.schema';

/** How much of an account to read. Its profile and revision always come along. */
export type Scope =
  /** Each document written after a revision. */
  | { kind: 'changes'; since: number }
  /** These days, the versions in force from the first on, and these lists if archived. */
  | { kind: 'days'; dates: string[]; listIds: string[] }
  /** Every list and version, and these days. */
  | { kind: 'lists'; dates: string[] };

export type Head = { ownerId: string; revision: number; timeZone: string };

export type Write = { before: Account; edits: Edit[]; settlement: Settlement };

/** Where accounts' lists and days are kept. It judges nothing. */
export interface SyncStore {
  /** One consistent snapshot with these edits' receipts; null if the account is gone. */
  read(
    ownerId: string,
    scope: Scope,
    editIds?: string[],
  ): Promise<Account | null>;
  /** Stores all of it durably, or nothing and resolves to false if the account has moved on from `before`. */
  write(ownerId: string, write: Write): Promise<boolean>;
  /** Where each of these accounts stands. Deleted ones are left out. */
  heads(ownerIds: string[]): Promise<Head[]>;
}
