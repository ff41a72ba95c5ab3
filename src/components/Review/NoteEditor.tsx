import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteFormSchema } from '../../../core/schemas/draft.schema';
import { changeNote, removeNote } from '../../store/draft/meals';
import type { DraftNote } from '../../types/draft.type';
import { Box } from '../Box';
import { IconButton } from '../Button';

import { FieldError } from './FieldError';
import { WrappingField } from './WrappingField';
import { useEditor, useSpot } from './editor';
import { useDraftForm } from './useDraftForm';
import { shortened } from './wording';

type Props = DraftNote & { mealId: string };

export function NoteEditor({ mealId, id, text }: Props): ReactNode {
  const { t } = useTranslation();
  const { change, remove } = useEditor();

  const { control, formState, setFocus } = useDraftForm(
    NoteFormSchema,
    useMemo(() => ({ text }), [text]),
  );
  const spot = useSpot(id, () => setFocus('text'));
  const name = shortened(text) || t('review.note.label');
  return (
    <Box ref={spot} gap="xs">
      <Box horizontal gap="xs">
        <Box fills>
          <WrappingField
            control={control}
            name="text"
            icon="note"

            label={t('review.note.label')}
            text={text}
            onChange={typed =>
              change(draft => changeNote(draft, mealId, { id, text: typed }))
            }
          />
        </Box>
        <IconButton
          kind="muted"
          icon="delete"
          label={t('review.delete', { name })}
          onPress={() => remove(draft => removeNote(draft, mealId, id), name)}
        />
      </Box>
      {formState.errors.text && <FieldError kind="tooLong" />}
    </Box>
  );
}
