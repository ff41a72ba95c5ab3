import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listJson } from '../../export/listJson';
import { listPdf } from '../../export/listPdf';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/clock.slice';
import { selectActiveList, selectCopy } from '../../store/selectors';
import { RowCard } from '../RowCard';

import { useExport } from './useExport';

export function ExportSettings(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const list = useAppSelector(selectActiveList);
  const copy = useAppSelector(selectCopy);
  const today = useAppSelector(selectToday);
  const run = useExport();
  if (!list) return null;

  const name = t('exports.list.file', { date: today });
  return (
    <>
      <RowCard
        icon="pdf"
        title={t('exports.pdf.title')}
        text={t('exports.pdf.text')}
        onPress={() =>
          run(files =>
            files.savePdf(name, listPdf(list, today, { t, language })),
          )
        }
      />
      <RowCard
        icon="download"
        title={t('exports.json.title')}
        text={t('exports.json.text')}
        onPress={() =>
          run(files => files.saveJson(name, listJson(list, copy, today)))
        }
      />
    </>
  );
}
