import type { TFunction } from 'i18next';

import { LIMITS, MIN_PASSWORD_LENGTH } from '../../../core/limits';
import {
  RESET_CODE_LENGTH,
  TRY_WINDOW_MINUTES,
} from '../../../core/schemas/account.schema';

/** Words a rule's key or a server's code; any other failure is worth another try. */
export function wordProblem(t: TFunction, code: string): string {
  return t(`account.problem.${code}`, {
    defaultValue: t('common.unreachable'),
    least: MIN_PASSWORD_LENGTH,
    most: LIMITS.fieldCharacters,
    digits: RESET_CODE_LENGTH,
    minutes: TRY_WINDOW_MINUTES,
  });
}
