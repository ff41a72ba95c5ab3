import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PastDay } from '../../export/visit';
import { visitPdf } from '../../export/visitPdf';
import { useLanguage } from '../../hooks/useLanguage';
import { useExport } from '../Export/useExport';
import { RowCard } from '../RowCard';

type Props = { days: PastDay[]; today: string };

export function VisitCard({ days, today }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const run = useExport();
  const name = t('exports.visit.file', { date: today });
  return (
    <RowCard
      icon="pdf"
      title={t('history.visit.title')}
      text={t('history.visit.text')}
      onPress={() =>
        run(files =>
          files.savePdf(name, visitPdf(days, today, { t, language })),
        )
      }
    />
  );
}
