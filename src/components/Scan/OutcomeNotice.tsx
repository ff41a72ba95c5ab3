import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../core/limits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenReview } from '../../hooks/useOpenReview';
import type { Outcome } from '../../hooks/useReading';
import type { PageFile, PageProblem } from '../../types/reading.type';
import { Button } from '../Button';
import { Notice } from '../Notice';

const LIMIT_NAMES = {
  pages: LIMITS.pages,
  megabytes: LIMITS.fileBytes / 2 ** 20,
  megapixels: LIMITS.filePixels / 1e6,
};

type Props = { outcome: Outcome; files: PageFile[]; onRetry: () => void };

/** Says why a reading stopped short of Review, and what can be done next. */
export function OutcomeNotice({ outcome, files, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const review = useOpenReview();
  const paste = (
    <Button
      pill
      kind="warning"
      label={t('importing.paste.title')}
      onPress={() => navigation.replace('Paste')}
    />
  );

  if (outcome.kind !== 'Read') {
    const cause = outcome.kind === 'Failed' ? 'failed' : 'noReader';
    return (
      <Notice
        urgent
        title={t(`scan.${cause}.title`)}
        text={t(`scan.${cause}.text`)}
      >
        {paste}
        <Button
          pill
          kind="warning"
          label={t('common.retry')}
          onPress={onRetry}
        />
      </Notice>
    );
  }

  function describe({ file, pdfPage, fault }: PageProblem): string {
    const name = t(`scan.name.${file.kind}`, {
      position: files.findIndex(({ uri }) => uri === file.uri) + 1,
    });
    const place = pdfPage
      ? t('scan.name.pdfPage', { name, position: pdfPage })
      : name;
    return `${place}: ${t(`scan.fault.${fault}`, LIMIT_NAMES)}`;
  }

  const { list, pages } = outcome;
  const problems = outcome.problems.map(describe);
  if (list.meals.length > 0) {
    return (
      <Notice urgent title={t('scan.partly')} text={problems.join('\n\n')}>
        <Button
          pill
          kind="warning"
          label={t('scan.goOn', { count: pages })}
          onPress={() => review.withReading(list, 'photo', pages)}
        />
      </Notice>
    );
  }
  return (
    <Notice
      urgent
      title={t(pages > 0 ? 'scan.noPlan.title' : 'scan.nothing')}
      text={[...(pages > 0 ? [t('scan.noPlan.text')] : []), ...problems].join(
        '\n\n',
      )}
    >
      {paste}
      <Button
        pill
        kind="warning"
        label={t('importing.manual.title')}
        onPress={() => navigation.replace('Manual')}
      />
    </Notice>
  );
}
