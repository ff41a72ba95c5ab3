import Clipboard from '@react-native-clipboard/clipboard';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';

import { LIMITS } from '../../core/limits';
import { Box } from '../components/Box';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { StepPage } from '../components/StepPage';
import { TextField } from '../components/TextField';
import { useMessages } from '../context/messages';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { useLanguage } from '../hooks/useLanguage';
import { useOpenReview } from '../hooks/useOpenReview';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { readText } from '../reader/readList';
import { selectPasted, textPasted } from '../store/draft/draft.slice';

type Problem = 'empty' | 'tooLong' | 'noPlan' | 'noClipboard';

export default function PasteScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { toast } = useMessages();
  const dispatch = useAppDispatch();
  const review = useOpenReview();
  const isTyping = useKeyboardShown();
  const scrollRef = useRef<ScrollView>(null);
  const text = useAppSelector(selectPasted);
  const [failure, setFailure] = useState<Problem | null>(null);
  const problem = text.length > LIMITS.pastedCharacters ? 'tooLong' : failure;

  function fail(reason: Problem): void {
    setFailure(reason);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function type(typed: string): void {
    setFailure(null);
    dispatch(textPasted(typed));
  }

  // A list often comes as several messages, so each paste goes after the last.
  async function paste(): Promise<void> {
    const copied = await Clipboard.getString().catch(() => '');
    if (copied.trim() === '') fail('noClipboard');
    else type(text.trim() === '' ? copied : `${text.trimEnd()}\n${copied}`);
  }

  function clear(): void {
    type('');
    toast({
      text: t('importing.paste.cleared'),
      action: { label: t('common.undo'), onPress: () => type(text) },
    });
  }

  function read(): void {
    if (problem === 'tooLong') return fail(problem);
    if (text.trim() === '') return fail('empty');
    const reading = readText(text);
    if (reading.meals.length === 0) fail('noPlan');
    else review.withReading(reading, 'text');
  }

  return (
    <StepPage
      step={2}
      title={t('importing.paste.title')}
      subtitle={t('importing.paste.subtitle')}
      scrollRef={scrollRef}
      footer={<Button label={t('importing.paste.read')} onPress={read} />}
    >
      {problem && (
        <Notice
          urgent
          title={t(`importing.paste.${problem}.title`)}
          text={t(`importing.paste.${problem}.text`, {
            most: LIMITS.pastedCharacters.toLocaleString(language),
          })}
        />
      )}
      <Box horizontal wraps gap="s" justify="space-between">
        <Button
          pill
          kind="secondary"
          icon="paste"
          label={t('importing.paste.button')}
          onPress={paste}
        />
        {text !== '' && (
          <Button
            pill
            kind="muted"
            icon="close"
            label={t('importing.paste.clear')}
            onPress={clear}
          />
        )}
      </Box>
      <TextField
        label={t('importing.paste.field')}
        hideLabel
        multiline
        autoCorrect={false}
        spellCheck={false}
        placeholder={t('importing.paste.example')}
        hint={t('importing.paste.privacy')}
        value={text}
        onChangeText={type}
        onLayout={() => isTyping && scrollRef.current?.scrollToEnd()}
        style={isTyping ? styles.overKeyboard : styles.field}
      />
    </StepPage>
  );
}

const styles = StyleSheet.create({
  field: { height: 360 },
  // The text scrolls inside the field, so all of the field must stay in view.
  overKeyboard: { height: 150 },
});
