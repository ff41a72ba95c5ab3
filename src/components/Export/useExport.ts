import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useMessages } from '../../context/messages';
import { useServices } from '../../context/services';
import type { Files } from '../../types/files.type';

type Job = (files: Files) => Promise<void>;

/** Runs one export at a time, and tells the user if it fails. */
export function useExport(): (job: Job) => Promise<void> {
  const { t } = useTranslation();
  const { files } = useServices();
  const { toast } = useMessages();
  const running = useRef(false);
  // Leaving the screen, as signing out does too, leaves no copy of the list in the page.
  useEffect(() => () => files.release?.(), [files]);

  return async job => {
    if (running.current) return;
    running.current = true;
    try {
      await job(files);
    } catch {
      toast({ text: t('exports.failed') });
    } finally {
      running.current = false;
    }
  };
}
