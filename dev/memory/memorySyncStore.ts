import type { Account } from '../../core/edits/settle';
import { EMPTY_COPY, mergeCopy } from '../../core/rules/copy';
import type { Refusal } from '../../core/schemas/edit.schema';
import type { SyncStore } from '../../server/src/sync/syncStore';

type Owner = Account & { receipts: Map<string, Refusal | null> };
export type Owners = Map<string, Owner>;

export function newOwner(timeZone: string, revision: number): Owner {
  const profile = { theme: 'system', timeZone, stamps: {}, revision } as const;
  return { copy: { ...EMPTY_COPY, profile }, revision, receipts: new Map() };
}

/** Gives the rules the whole account, where the database picks out what they need. */
export function memorySyncStore(owners: Owners): SyncStore {
  return {
    read: async (ownerId, scope) => {
      const owner = owners.get(ownerId);
      if (!owner) return null;
      const since = scope.kind === 'changes' ? scope.since : 0;
      const isNew = ({ revision }: { revision: number }): boolean =>
        revision > since;
      const { profile, lists, versions, days } = owner.copy;
      const copy = {
        profile,
        lists: lists.filter(isNew),
        versions: versions.filter(isNew),
        days: days.filter(isNew),
      };
      return { ...owner, copy };
    },

    write: async (ownerId, { before, settlement }) => {
      const owner = owners.get(ownerId);
      if (owner?.revision !== before.revision) return false;
      const merged = mergeCopy(owner.copy, settlement.written);
      owner.copy = { ...merged, profile: merged.profile ?? owner.copy.profile };
      owner.revision = settlement.revision;
      for (const { editId, refusal } of settlement.newReceipts)
        owner.receipts.set(editId, refusal);
      return true;
    },

    heads: async ownerIds =>
      [...owners]
        .filter(([ownerId]) => ownerIds.includes(ownerId))
        .map(([ownerId, { revision, copy }]) => ({
          ownerId,
          revision,
          timeZone: copy.profile.timeZone,
        })),
  };
}
