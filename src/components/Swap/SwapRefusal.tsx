import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { withOtherFruit } from '../../../core/foods/split';
import type { SwapPart } from '../../../core/schemas/day.schema';
import { useLanguage } from '../../hooks/useLanguage';
import { Button } from '../Button';
import { Notice } from '../Notice';

import type { SwapProblem } from './useSwapSaving';

type Props = {
  problem: SwapProblem;
  parts: SwapPart[];
  ownFoodId: string | null;
  onAccept: (parts: SwapPart[]) => void;
};

export function SwapRefusal({
  problem,
  parts,
  ownFoodId,
  onAccept,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const offer = problem === 'starred' && withOtherFruit(parts, ownFoodId);
  return (
    <Notice urgent text={t(`swap.refused.${problem}`)}>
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
