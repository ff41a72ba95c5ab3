import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PORTION_SIZES } from '../../core/schemas/basics.schema';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { FoodTable } from '../components/Tables/FoodTable';
import { PortionSizeChoice } from '../components/Tables/PortionSizeChoice';
import { useAppSelector } from '../hooks/useStore';
import { selectPreferences } from '../store/preferences.slice';
import { selectActiveList } from '../store/selectors';
import type { ScreenProps } from '../types/routes.type';

export default function TablesScreen({
  navigation,
  route,
}: ScreenProps<'Tables'>): ReactNode {
  const { t } = useTranslation();
  const { guestPortionSize } = useAppSelector(selectPreferences);
  const ownSize = useAppSelector(selectActiveList)?.portionSize;
  const followedSize = PORTION_SIZES.find(size => size === route.params?.size);
  const listSize = followedSize ?? ownSize;
  const size = listSize ?? guestPortionSize;
  return (
    <Page
      title={t('tables.title')}
      actions={
        <Button
          pill
          kind="outline"
          label={t('tables.rules.title')}
          onPress={() => navigation.navigate('Rules')}
        />
      }
    >
      <FoodTable portionSize={size}>
        <PortionSizeChoice size={size} ofList={listSize !== undefined} />
      </FoodTable>
      <Notice icon="info" text={t('tables.footnote')} />
    </Page>
  );
}
