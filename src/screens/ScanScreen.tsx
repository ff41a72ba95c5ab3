import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { LIMITS } from '../../core/limits';
import { Box } from '../components/Box';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { AddPages } from '../components/Scan/AddPages';
import { OutcomeNotice } from '../components/Scan/OutcomeNotice';
import { PageCard } from '../components/Scan/PageCard';
import { ReadingProgress } from '../components/Scan/ReadingProgress';
import { StepPage } from '../components/StepPage';
import { useMessages } from '../context/messages';
import { useServices } from '../context/services';
import { usePages } from '../hooks/usePages';
import { useReading } from '../hooks/useReading';
import { useSlow } from '../hooks/useSlow';
import type { ScreenProps } from '../types/routes.type';

export default function ScanScreen({ route }: ScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const { Host } = useServices().reading;
  const pages = usePages(route.params?.from);
  const { files, leftOut } = pages;
  const { progress, outcome, problems, start } = useReading(files);
  // Cancel takes the place of Read, where a double tap would throw the pages away.
  const canCancel = useSlow(progress !== null);
  const isFull = files.length === LIMITS.pages;
  const advice = files[0]?.kind === 'pdf' ? 'pdfReady' : 'advice';

  const scroller = useRef<ScrollView>(null);
  const hasOutcome = outcome !== null;
  useEffect(() => {
    if (hasOutcome || isFull)
      scroller.current?.scrollTo({ y: 0, animated: false });
  }, [hasOutcome, isFull]);

  function cancel(): void {
    pages.remove(files);
    toast({ text: t('scan.cancelled') });
  }

  const footer = (
    <Box gap="s">
      {progress && <ReadingProgress progress={progress} />}
      {progress ? (
        <Button
          kind="secondary"
          label={t('common.cancel')}
          disabled={!canCancel}
          onPress={cancel}
        />
      ) : (
        <Button label={t('importing.paste.read')} onPress={start} />
      )}
    </Box>
  );

  return (
    <StepPage
      step={2}
      title={t('scan.title')}
      subtitle={t(`scan.${files.length > 1 ? 'order' : advice}`)}
      scrollRef={scroller}
      footer={files.length > 0 ? footer : undefined}
    >
      {outcome && (
        <OutcomeNotice outcome={outcome} files={files} onRetry={start} />
      )}
      {isFull && !progress && (
        <Notice
          urgent
          title={t('scan.full.title', { pages: LIMITS.pages })}
          text={
            leftOut > 0
              ? t('scan.full.leftOut', { count: leftOut })
              : t('scan.full.text')
          }
        />
      )}
      {files.length > 0 && (
        <Box gap="s" role="list">
          {files.map(file => (
            <PageCard
              key={file.uri}
              file={file}
              pages={pages}
              locked={progress !== null}
              hasProblem={problems.some(
                problem => problem.file.uri === file.uri,
              )}
            />
          ))}
        </Box>
      )}
      {!isFull && !progress && <AddPages pages={pages} />}
      <Notice tone="accent" icon="privacy" text={t('scan.privacy')} />
      {Host && <Host />}
    </StepPage>
  );
}
