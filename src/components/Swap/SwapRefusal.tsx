import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { withOtherFruit } from '../../../core/foods/split';
import { recordsOf } from '../../../core/rules/menu';
import { starredCount } from '../../../core/rules/starred';
import type { RowRecord, SwapPart } from '../../../core/schemas/day.schema';
import type { Refusal } from '../../../core/schemas/edit.schema';
import { nameOfRows } from '../../helpers/foodLines.helper';
import { whyRefused } from '../../helpers/refusal.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { selectMenu } from '../../store/selectors';
import { Button } from '../Button';
import { Notice } from '../Notice';

type Props = {
  refusal: Refusal;
  parts: SwapPart[];
  date: string;
  record: RowRecord;
  onAccept: (parts: SwapPart[]) => void;
};

export function SwapRefusal({
  refusal,
  parts,
  date,
  record,
  onAccept,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const offer =
    refusal.reason === 'starred' && withOtherFruit(parts, record.foodId);
  const menu = useAppSelector(state => selectMenu(state, date));
  const starred = recordsOf(menu).filter(
    other => other.itemId !== record.itemId && starredCount(other) > 0,
  );
  const why = [
    whyRefused(refusal, t, language),
    offer &&
      starred.length > 0 &&
      t('swap.starsTaken', { names: nameOfRows(starred, language) }),
  ];
  return (
    <Notice
      urgent
      title={offer ? t('swap.tooManyStars') : undefined}
      text={why.filter(Boolean).join(' ')}
    >
      {offer && (
        <Button
          pill
          kind="warning"
          label={t('swap.offer', { name: offer.fruit.name[language] })}
          onPress={() => onAccept(offer.parts)}
        />
      )}
    </Notice>
  );
}
