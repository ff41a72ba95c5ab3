import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteFormSchema } from '../../../core/schemas/draft.schema';
import { changeNote, removeNote } from '../../store/draft/meals';
import type { DraftNote } from '../../types/draft.type';
import { Box } from '../Box';
import { IconButton } from '../Button';

import { DraftField } from './DraftField';
import { FieldError } from './FieldError';
import { useEditor, useSpot } from './editor';
import { useDraftForm } from './useDraftForm';
import { shortened } from './wording';

type Props = DraftNote & { mealId: string };

export function NoteEditor({ mealId, id, text }: Props): ReactNode {
  const { t } = useTranslation();
  const { change, remove } = useEditor();
  const [minHeight, setMinHeight] = useState<number>();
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
          <DraftField
            control={control}
            name="text"
            icon="note"
            multiline
            label={t('review.note.label')}
            placeholder={t('review.note.label')}
            onChange={typed =>
              change(draft => changeNote(draft, mealId, { id, text: typed }))
            }
            onContentSizeChange={({ nativeEvent }) =>
              setMinHeight(nativeEvent.contentSize.height)
            }
            style={minHeight !== undefined && { minHeight }}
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
