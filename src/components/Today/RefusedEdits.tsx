import { memo, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useMessages } from '../../context/messages';
import { whatWasRefused, whyRefused } from '../../helpers/refusal.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { useOpenReview } from '../../hooks/useOpenReview';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { refusalDismissed, selectRefused } from '../../store/copy.slice';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** The rest take their turn, so that the menu stays in reach. */
const AT_ONCE = 3;

/** What this device showed as done and the server then refused, until each is dismissed. */
export const RefusedEdits = memo(function RefusedEdits(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const review = useOpenReview();
  const refused = useAppSelector(selectRefused);

  // The notices are at the top of the page, out of sight of someone looking at dinner.
  const { toast } = useMessages();
  const told = useRef(refused.length);
  useEffect(() => {
    const fresh = refused[told.current];
    told.current = refused.length;
    if (fresh) toast({ text: whatWasRefused(fresh.edit, t, language) });
  }, [refused, toast, t, language]);

  return (
    <>
      {refused.slice(0, AT_ONCE).map(({ edit, refusal }) => (
        <Notice
          key={edit.id}
          urgent
          title={whatWasRefused(edit, t, language)}
          text={whyRefused(refusal, t, language)}
        >
          {edit.kind === 'saveList' && (
            <Button
              pill
              kind="warning"
              label={t('today.refused.reopen')}
              onPress={() => review.withWholeList(edit.list)}
            />
          )}
          <Button
            pill
            kind="warning"
            label={t('common.dismiss')}
            onPress={() => dispatch(refusalDismissed(edit.id))}
          />
        </Notice>
      ))}
      {refused.length > AT_ONCE && (
        <AppText weight="semibold" tone="warning">
          {t('today.refused.more', { left: refused.length - AT_ONCE })}
        </AppText>
      )}
    </>
  );
});
