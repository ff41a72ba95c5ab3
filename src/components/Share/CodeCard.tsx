import Clipboard from '@react-native-clipboard/clipboard';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useMessages } from '../../context/messages';
import { useServices } from '../../context/services';
import { useTheme } from '../../context/theme';
import { invitationLink } from '../../helpers/invitation.helper';
import { useAppDispatch } from '../../hooks/useStore';
import { renewCode } from '../../store/share.thunks';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';

import { ConfirmCall } from './ConfirmCall';

type Props = { code: string };

export function CodeCard({ code }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { toast } = useMessages();
  const { sendText, webAddress } = useServices();
  const [renewing, setRenewing] = useState(false);
  const half = code.length / 2;
  const shown = `${code.slice(0, half)} ${code.slice(half)}`;
  const invitation = t('share.code.invitation', {
    code: shown,
    link: invitationLink(webAddress, code),
  });

  function copy(text: string, done: string): void {
    Clipboard.setString(text);
    toast({ text: done });
  }

  function send(): void {
    if (!sendText) return copy(invitation, t('share.code.invitationCopied'));
    sendText(invitation).catch(() => toast({ text: t('share.code.notSent') }));
  }

  return (
    <Box
      gap="s"
      padding="m"
      style={[styles.card, { backgroundColor: useTheme().summary }]}
    >
      <AppText tone="onSummaryMuted" level={2} centered>
        {t('share.code.title')}
      </AppText>
      <AppText
        selectable
        variant="display"
        tone="onSummary"
        centered
        style={styles.code}
      >
        {shown}
      </AppText>
      <Box horizontal wraps gap="s">
        <Button
          kind="onSummary"
          icon="copy"
          label={t('share.code.copy')}
          onPress={() => copy(code, t('share.code.copied'))}
          style={styles.button}
        />
        <Button
          kind="onSummary"
          icon="renew"
          label={t('share.renew.action')}
          onPress={() => setRenewing(true)}
          style={styles.button}
        />
      </Box>
      <Button
        icon="send"
        label={t(sendText ? 'share.code.send' : 'share.code.copyInvitation')}
        onPress={send}
      />
      {renewing && (
        <ConfirmCall
          title={t('share.renew.title')}
          text={t('share.renew.text')}
          action={t('share.renew.action')}
          call={async () => {
            await dispatch(renewCode());
            toast({ text: t('share.renew.done') });
          }}
          onClose={() => setRenewing(false)}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.panel },
  code: { letterSpacing: 4, marginBottom: 4 },
  button: { flexGrow: 1 },
});
