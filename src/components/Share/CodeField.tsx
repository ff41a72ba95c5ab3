import Clipboard from '@react-native-clipboard/clipboard';
import { type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FocusEvent, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { SHARE_CODE_LENGTH } from '../../../core/limits';
import { cleanCode } from '../../../core/sharing/code';
import { RADIUS } from '../../constants/theme';
import { useMessages } from '../../context/messages';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText, useTextStyle } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';

/** A whole code pasted after other letters takes their place. */
function codeAfter(before: string, typed: string): string {
  const added = typed.startsWith(before)
    ? cleanCode(typed.slice(before.length))
    : '';
  return added.length === SHARE_CODE_LENGTH
    ? added
    : cleanCode(typed).slice(0, SHARE_CODE_LENGTH);
}

type Props = {
  value: string;
  error?: string;
  onChange: (code: string) => void;
};

export function CodeField({ value, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { toast } = useMessages();
  const { isCramped, textScale } = useLayout();
  const errorId = useId();
  const [startedEmpty] = useState(value === '');
  const boxes = useRef<OtpInputRef>(null);
  const pasteButton = useRef<View>(null);
  useEffect(() => boxes.current?.setValue(value), [value]);

  async function paste(): Promise<void> {
    const code = cleanCode(await Clipboard.getString().catch(() => ''));
    if (code.length === SHARE_CODE_LENGTH) onChange(code);
    else toast({ text: t('share.entry.nothingToPaste') });
  }

  // The library makes each box a stop for the Tab key, ahead of the field that lies over them.
  function skipBoxes({ target }: FocusEvent): void {
    if (!target.previousSibling) boxes.current?.focus();
    else if (target.nextSibling) pasteButton.current?.focus();
  }

  return (
    <Box gap="xs">
      <Box horizontal wraps justify="space-between">
        <AppText aria-hidden weight="semibold">
          {t('share.entry.code')}
        </AppText>
        <Button
          ref={pasteButton}
          pill
          kind="plain"
          icon="paste"
          label={t('share.entry.paste')}
          onPress={paste}
        />
      </Box>
      <Box onFocus={skipBoxes}>
        <OtpInput
          ref={boxes}
          type="alphanumeric"
          numberOfDigits={SHARE_CODE_LENGTH}
          autoFocus={startedEmpty}
          hideStick
          focusColor={theme.action}
          textInputProps={{
            'aria-label': t('share.entry.code'),
            ...(error && { 'aria-invalid': true, 'aria-describedby': errorId }),
            autoCapitalize: 'characters',
            autoComplete: 'off',
            autoCorrect: false,
            // Left to itself, the library cuts a paste short and drops one with a space or a dash.
            maxLength: undefined,
            value,
            onChangeText: typed => onChange(codeAfter(value, typed)),
            // Safari zooms in on a field with smaller text.
            style: { fontSize: 16 },
          }}
          theme={{
            containerStyle: { flexWrap: 'wrap', rowGap: 6 },
            pinCodeContainerStyle: {
              width: isCramped ? '23.5%' : '11.5%',
              height: 24 + 30 * textScale,
              borderRadius: RADIUS.control,
              borderColor: error ? theme.danger : theme.inputBorder,
              backgroundColor: theme.input,
            },
            focusedPinCodeContainerStyle: { borderWidth: 2.5 },
            pinCodeTextStyle: useTextStyle({ variant: 'title' }),
          }}
        />
      </Box>
      {error && (
        <AppText id={errorId} role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
    </Box>
  );
}
