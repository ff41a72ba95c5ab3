import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { servingsOf, wordServings } from '../../../core/foods/servings';
import { mostParts, withCount } from '../../../core/foods/split';
import { formatDecimal } from '../../../core/helpers/decimal.helper';
import type { RowRecord } from '../../../core/schemas/day.schema';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlan } from '../../store/selectors';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Segments } from '../Segments';
import { Sheet } from '../Sheet';

import { PartCard } from './PartCard';
import { SplitSum } from './SplitSum';
import { SwapChoices } from './SwapChoices';
import { SwapRefusal } from './SwapRefusal';
import { SWAP_MODES, useSwapDraft } from './useSwapDraft';
import { useSwapSaving } from './useSwapSaving';

type Props = {
  date: string;
  record: RowRecord;
  /** The dietitian's remarks on the row and its meal. */
  notes: string[];
  onClose: () => void;
};

export default function SwapSheet({
  date,
  record,
  notes,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isCramped } = useLayout();
  const size = useAppSelector(
    state => selectPlan(state, date)?.portionSize ?? 'classic',
  );
  const draft = useSwapDraft(record);
  const { refusal, save } = useSwapSaving(date, record, draft);
  const { mode, parts } = draft;
  const split = mode === 'split' ? parts : [];
  const most = mostParts(record.count);

  // A new part and a refusal both appear above the foods, which may be scrolled far down.
  const scroll = useRef<ScrollView>(null);
  const refused = refusal && parts;
  useEffect(() => {
    if (refused || split.length > 0)
      scroll.current?.scrollTo({ y: 0, animated: false });
  }, [refused, split.length]);

  const worded = (swap: RowRecord['swap']): string =>
    wordServings(servingsOf({ ...record, swap }, size, language));
  const chosen = worded({ id: '', parts, undone: false });

  return (
    <Sheet
      tall
      scrollRef={scroll}
      title={t('swap.title', {
        group: t(`common.group.${record.group}`),
        total: formatDecimal(record.count, language),
      })}
      subtitle={t('swap.onList', { food: worded(null) })}
      onClose={onClose}
      footer={
        <>
          {mode === 'split' && <SplitSum draft={draft} total={record.count} />}
          {mode === 'one' && draft.isComplete && !refusal && !isCramped && (
            <AppText variant="caption" weight="semibold" centered>
              {chosen}
            </AppText>
          )}
          <Button
            label={t('swap.save')}
            disabled={!draft.isComplete || refusal !== null}
            onPress={() => save(t('swap.saved', { food: chosen })) && onClose()}
          />
        </>
      }
    >
      {refusal && (
        <SwapRefusal
          refusal={refusal}
          parts={parts}
          date={date}
          record={record}
          onAccept={draft.setParts}
        />
      )}
      {notes.length > 0 && (
        <Notice tone="accent" icon="note" text={notes.join('\n')} />
      )}
      {most > 1 && (
        <Segments
          label={t('swap.modes')}
          options={SWAP_MODES.map(value => ({
            value,
            label: t(`swap.mode.${value}`),
          }))}
          value={mode}
          onChange={draft.setMode}
        />
      )}
      {split.map(part => (
        <PartCard
          key={part.foodId}
          part={part}
          total={record.count}
          portionSize={size}
          onChange={count =>
            draft.setParts(withCount(parts, part.foodId, count))
          }
        />
      ))}
      {split.length < most ? (
        // Keyed so that each added food starts a fresh search.
        <SwapChoices
          key={split.length}
          record={record}
          draft={draft}
          portionSize={size}
        />
      ) : (
        <AppText variant="caption" tone="muted" centered>
          {t('swap.full', { most })}
        </AppText>
      )}
    </Sheet>
  );
}
