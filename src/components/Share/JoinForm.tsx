import { valibotResolver } from '@hookform/resolvers/valibot';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { SHARE_CODE_LENGTH } from '../../../core/limits';
import { type Join, JoinSchema } from '../../../core/schemas/share.schema';
import { cleanCode } from '../../../core/sharing/code';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSharingCall } from '../../hooks/useSharingCall';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { heldJoin, holdJoin, joinFollow } from '../../store/follows.thunks';
import { selectUser } from '../../store/session.slice';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';

import { CodeField } from './CodeField';
import { NameField } from './NameField';

// A code that is too short is caught here, since the server allows few tries.
const FormSchema = v.object({
  ...JoinSchema.entries,
  code: v.pipe(v.string(), v.length(SHARE_CODE_LENGTH)),
});

type Props = {
  /** The code of the invitation that was opened. */
  linked?: string;
};

export function JoinForm({ linked = '' }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const signedIn = useAppSelector(selectUser) !== null;
  const { run, busy, failure } = useSharingCall();
  const given = cleanCode(linked).slice(0, SHARE_CODE_LENGTH);
  const { control, handleSubmit, reset, setValue } = useForm<Join>({
    resolver: valibotResolver(FormSchema),
    defaultValues: { code: given, name: '' },
  });
  const code = useController({ control, name: 'code' });

  const follow = useCallback(
    (join: Join) =>
      run(async () => {
        const { id } = await dispatch(joinFollow(join));
        navigation.reset({
          routes: [{ name: 'Followed', params: { followId: id } }],
        });
      }),
    [dispatch, navigation, run],
  );

  useEffect(() => {
    if (given) return setValue('code', given);
    dispatch(heldJoin()).then(join => {
      if (join) reset(join);
      if (join && signedIn) follow(join);
    });
  }, [dispatch, follow, given, reset, setValue, signedIn]);

  function holdAndOpen(screen: 'Register' | 'SignIn'): () => void {
    return handleSubmit(join =>
      run(async () => {
        await dispatch(holdJoin(join));
        navigation.navigate(screen);
      }),
    );
  }
  const submit = signedIn ? handleSubmit(follow) : holdAndOpen('Register');

  return (
    <>
      <AppText tone="muted">
        {t('share.entry.intro', { length: SHARE_CODE_LENGTH })}
      </AppText>
      <CodeField
        value={code.field.value}
        onChange={code.field.onChange}
        error={
          code.fieldState.error &&
          t('share.entry.short', { length: SHARE_CODE_LENGTH })
        }
      />
      <NameField
        control={control}
        name="name"
        hint={t('share.entry.nameHint')}
        onSubmit={submit}
      />
      {failure && <Notice urgent text={failure} />}
      {signedIn ? (
        <Button label={t('share.entry.follow')} busy={busy} onPress={submit} />
      ) : (
        <>
          <AppText tone="muted">{t('share.entry.needsAccount')}</AppText>
          <Button label={t('share.entry.register')} onPress={submit} />
          <Button
            kind="secondary"
            label={t('share.entry.signIn')}
            onPress={holdAndOpen('SignIn')}
          />
        </>
      )}
    </>
  );
}
