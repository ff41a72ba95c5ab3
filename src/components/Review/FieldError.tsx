import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Problem } from '../../store/draft/problems';
import { AppText } from '../AppText';

import { wordProblem } from './wording';

type Props = { kind: Problem['kind'] };

/** Stands under fields that are too narrow to hold their own errors. */
export function FieldError({ kind }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText role="alert" variant="caption" weight="semibold" tone="danger">
      {wordProblem({ kind }, t)}
    </AppText>
  );
}
