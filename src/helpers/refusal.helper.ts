import type { TFunction } from 'i18next';

import { formatDecimal } from '../../core/helpers/decimal.helper';
import { LIMITS } from '../../core/limits';
import type { Language } from '../../core/schemas/basics.schema';
import type { Edit, Refusal } from '../../core/schemas/edit.schema';

import { nameOfRows } from './foodLines.helper';
import { formatDate } from './format.helper';

export function whyRefused(
  refusal: Refusal,
  t: TFunction,
  language: Language,
): string {
  if (refusal.reason !== 'limit')
    return t(`today.why.${refusal.reason}`, {
      meals: LIMITS.mealsPerDay,
      items: LIMITS.itemsPerList,
    });
  const { group, eaten, allowed } = refusal;
  return t(eaten < allowed ? 'today.why.pastLimit' : 'today.why.atLimit', {
    group: t(`common.group.${group}`),
    eaten: formatDecimal(eaten, language),
    allowed: formatDecimal(allowed, language),
  });
}

/** What did not happen, and on which day. */
export function whatWasRefused(
  edit: Edit,
  t: TFunction,
  language: Language,
): string {
  const day = formatDate(
    'date' in edit ? edit.date : edit.madeOn,
    'long',
    language,
  );
  const rows = 'rows' in edit ? edit.rows : 'row' in edit ? [edit.row] : [];
  const kind = edit.kind === 'tick' && !edit.eaten ? 'untick' : edit.kind;
  return t(`today.refused.${kind}`, { day, name: nameOfRows(rows, language) });
}
