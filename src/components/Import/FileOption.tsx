import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../core/limits';
import {
  type ExportProblem,
  openExport,
} from '../../../core/schemas/export.schema';
import { useServices } from '../../context/services';
import { useOpenReview } from '../../hooks/useOpenReview';
import { ConfirmCard } from '../ConfirmCard';
import { RowCard } from '../RowCard';

/** Takes a list that Denk exported back through Review. */
export function FileOption(): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const review = useOpenReview();
  const [problem, setProblem] = useState<ExportProblem | 'unreadable' | null>(
    null,
  );

  async function pick(): Promise<void> {
    setProblem(null);
    try {
      const file = await files.pickJson();
      if (!file) return;
      const opened = await openExport(file);
      if (opened.problem) setProblem(opened.problem);
      else review.withWholeList(opened.content.list);
    } catch {
      setProblem('unreadable');
    }
  }

  return (
    <>
      <RowCard
        icon="file"
        title={t('importing.file.title')}
        text={t('importing.file.text')}
        onPress={pick}
      />
      {problem && (
        <ConfirmCard
          title={t('importing.file.failed')}
          text={t(`importing.file.problem.${problem}`, {
            megabytes: LIMITS.fileBytes / 2 ** 20,
          })}
          action={t('importing.file.another')}
          onAgree={pick}
          onClose={() => setProblem(null)}
        />
      )}
    </>
  );
}
