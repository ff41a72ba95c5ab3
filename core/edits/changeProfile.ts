import type { Copy } from '../schemas/copy.schema';
import type { EditOf } from '../schemas/edit.schema';

import {
  accept,
  type Moment,
  NO_CHANGE,
  type Outcome,
  refuse,
} from './outcome';
import { FieldWriter } from './stamps';

export function applyChangeProfile(
  copy: Copy,
  edit: EditOf<'changeProfile'>,
  moment: Moment,
): Outcome {
  // A device that has not synced yet has no profile to show the change on.
  if (!copy.profile) return NO_CHANGE;

  const writer = new FieldWriter(copy.profile.stamps, edit.at);
  const written = writer.writeAll('profile', copy.profile, edit.fields);
  const profile = {
    ...written,
    stamps: writer.stamps,
    revision: moment.revision,
  };
  // The device sets the time zone unasked, so only a lost theme is news to the user.
  const { theme = profile.theme } = edit.fields;
  return theme === profile.theme
    ? accept({ profile })
    : refuse('outdated', { profile });
}
