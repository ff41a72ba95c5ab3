import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { DisplayNameSchema } from '../../../core/schemas/share.schema';
import { useSharingCall } from '../../hooks/useSharingCall';
import { useAppDispatch } from '../../hooks/useStore';
import { changeShare } from '../../store/share.thunks';
import { Box } from '../Box';
import { Button } from '../Button';
import { Notice } from '../Notice';

import { NameField } from './NameField';

const FormSchema = v.object({ ownerName: DisplayNameSchema });

type Props = {
  /** Null until sharing is first started, which saving a name then does. */
  current: string | null;
};

export function OwnerNameForm({ current }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, busy, failure } = useSharingCall();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(FormSchema),
    values: { ownerName: current ?? '' },
  });
  const submit = handleSubmit(({ ownerName }) =>
    run(() => dispatch(changeShare({ active: true, ownerName }))),
  );

  return (
    <Box card gap="s">
      <NameField
        control={control}
        name="ownerName"
        hint={t('share.nameHint')}
        onSubmit={submit}
      />
      {failure && <Notice urgent text={failure} />}
      {(formState.isDirty || current === null) && (
        <Button
          label={t(current === null ? 'share.start' : 'common.save')}
          busy={busy}
          onPress={submit}
        />
      )}
    </Box>
  );
}
