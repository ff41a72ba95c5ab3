import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/services';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ConfirmCard } from '../ConfirmCard';

type LeaveGuard = {
  /** To be drawn by the screen. */
  question: ReactNode;
  /** Lets the screen close without asking, once its changes are saved. */
  release: () => void;
};

export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) =>
    released.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );
  const { askBeforeClosing } = useServices();
  useEffect(
    () => (hasChanges ? askBeforeClosing?.() : undefined),
    [askBeforeClosing, hasChanges],
  );
  return {
    release: () => void (released.current = true),
    question: held && (
      <ConfirmCard
        title={t('review.discard.question')}
        text={t('review.discard.text')}
        action={t('review.discard.action')}
        destructive
        onAgree={() => navigation.dispatch(held)}
        onClose={() => setHeld(null)}
      />
    ),
  };
}
