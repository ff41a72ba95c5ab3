import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Food } from '../../../core/foods/foods';
import type { Language } from '../../../core/schemas/basics.schema';
import { AppText } from '../AppText';

type Props = { food: Food; language: Language };

function Discouraged(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" tone="warning">
      {t('tables.discouraged')}
    </AppText>
  );
}

export function FoodName({ food, language }: Props): ReactNode {
  return (
    <>
      <AppText weight="semibold">
        {food.name[language]}
        {food.fastSugar && (
          <AppText weight="bold" tone="bread">
            {'\u00a0*'}
          </AppText>
        )}
      </AppText>
      {food.discouraged && <Discouraged />}
    </>
  );
}
