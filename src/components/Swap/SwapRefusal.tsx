import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { withOtherFruit } from '../../../core/foods/split';
import type { SwapPart } from '../../../core/schemas/day.schema';
import type { Refusal } from '../../../core/schemas/edit.schema';
import { whyRefused } from '../../helpers/refusal.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { Button } from '../Button';
import { Notice } from '../Notice';

type Props = {
  refusal: Refusal;
  parts: SwapPart[];
  ownFoodId: string | null;
  onAccept: (parts: SwapPart[]) => void;
};

export function SwapRefusal({
  refusal,
  parts,
  ownFoodId,
  onAccept,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const offer =
    refusal.reason === 'starred' && withOtherFruit(parts, ownFoodId);
  return (
    <Notice
      urgent
      title={offer ? t('swap.tooManyStars') : undefined}
      text={whyRefused(refusal, t, language)}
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
