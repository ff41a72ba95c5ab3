import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { selectDraft } from '../../store/draft/draft.slice';
import { linesOf } from '../../store/draft/outline';
import {
  addOption,
  addPart,
  addToOption,
  type Dish,
  joinChoice,
  keepAsNote,
  leaveChoice,
  newRow,
  setNote,
  wordsOf,
} from '../../store/draft/rows';

import { ActionSheet } from './ActionSheet';
import { useEditor } from './editor';
import { nameOfDish } from './wording';

type Props = {
  dish: Dish;
  title: string;
  onOpen: (sheet: 'food' | 'move') => void;
  onClose: () => void;
};

export default function DishMenu({
  dish,
  title,
  onOpen,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { add, change, goTo } = useEditor();
  const [first] = dish;
  const meals = useAppSelector(selectDraft)?.meals ?? [];
  const meal = meals.find(({ rows }) => rows.some(({ id }) => id === first.id));
  const lines = meal ? linesOf(meal) : [];
  const index = lines.findIndex(({ id }) => id === first.id);
  const [line, above] = [lines[index], lines[index - 1]];
  const inChoice = line?.kind === 'dish' && line.link !== null;
  const added = newRow();

  return (
    <ActionSheet
      title={title}
      onClose={onClose}
      actions={[
        dish.length === 1 && {
          icon: 'search',
          title: t('review.row.pickFood'),
          run: () => onOpen('food'),
        },
        {
          icon: 'option',
          title: t('review.row.addOption'),
          text: t('review.row.addOptionHint'),
          run: () => add(draft => addOption(draft, dish, added), added.id),
        },
        inChoice && {
          icon: 'add',
          title: t('review.row.addToOption'),
          run: () => add(draft => addToOption(draft, dish, added), added.id),
        },
        inChoice && {
          icon: 'list',
          title: t('review.row.leaveChoice'),
          text: t('review.row.leaveChoiceHint'),
          run: () => change(draft => leaveChoice(draft, dish)),
        },
        !inChoice &&
          above?.kind === 'dish' && {
            icon: 'up',
            title: t('review.row.joinChoice'),
            text: [
              nameOfDish(above.dish, t, language),
              t('review.link.or'),
              title,
            ].join(' '),
            run: () => change(draft => joinChoice(draft, dish, above.dish)),
          },
        first.name !== '' && {
          icon: 'meal',
          title: t('review.row.addPart'),
          text: t('review.row.addPartHint'),
          run: () => add(draft => addPart(draft, dish, added), first.id),
        },
        !dish.some(row => row.noteShown) && {
          icon: 'note',
          title: t('review.note.add'),
          run: () => {
            change(draft => setNote(draft, dish, ''));
            goTo({ id: first.id });
          },
        },
        meals.length > 1 && {
          icon: 'swap',
          title: t('review.row.move'),
          run: () => onOpen('move'),
        },
        wordsOf(first) !== '' && {
          icon: 'edit',
          title: t('review.row.keepAsNote'),
          text: t('review.row.keepAsNoteHint'),
          run: () => change(draft => keepAsNote(draft, dish)),
        },
      ]}
    />
  );
}
