import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { weekdayOf } from '../../../core/helpers/calendar.helper';
import { diffLists } from '../../../core/rules/listDiff';
import { MealFormSchema } from '../../../core/schemas/draft.schema';
import type { Refusal } from '../../../core/schemas/edit.schema';
import {
  type DietList,
  isServedOn,
  type Meal,
} from '../../../core/schemas/list.schema';
import { useMessages } from '../../context/messages';
import { whyRefused } from '../../helpers/refusal.helper';
import { useGoBack } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/clock.slice';
import { daysOf, isWeekly, twinsOf } from '../../store/draft/meals';
import { inTimeOrder } from '../../store/draft/times';
import { submitEdit } from '../../store/edit.thunks';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { RowCard } from '../RowCard';
import { Toggle } from '../Toggle';

import { MealFields } from './MealFields';
import { WeekdayTabs } from './WeekdayTabs';
import { useLeaveGuard } from './useLeaveGuard';

type Props = { list: DietList };

export function MealTimesForm({ list }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { toast } = useMessages();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  // Compared with the list as it was on opening, so that another device's changes stand.
  const [base] = useState(list);
  const [opened] = useState(() => inTimeOrder(list.meals));
  const [meals, setMeals] = useState(opened);
  const [day, setDay] = useState(weekdayOf(useAppSelector(selectToday)));
  const [everyDay, setEveryDay] = useState(true);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const invalid = meals.filter(
    meal => !v.safeParse(MealFormSchema, meal).success,
  );
  const patch = diffLists(base, {
    ...base,
    meals: meals.map(meal => ({ ...meal, name: meal.name.trim() })),
  });
  const canSave = invalid.length === 0 && patch.meals !== undefined;
  const guard = useLeaveGuard(patch.meals !== undefined);

  function change(id: string, fields: Partial<Meal>): void {
    const ids = [
      id,
      ...(everyDay ? twinsOf(opened, id).map(twin => twin.id) : []),
    ];
    setMeals(
      meals.map(meal =>
        ids.includes(meal.id) ? { ...meal, ...fields } : meal,
      ),
    );
  }

  function save(): void {
    const refused = dispatch(
      submitEdit({ kind: 'changeList', listId: base.id, patch }),
    );
    setRefusal(refused);
    if (refused) return;
    toast({ text: t('importing.times.saved') });
    guard.release();
    goBack();
  }

  return (
    <Page
      title={t('importing.times.title')}
      footer={
        <>
          {refusal && <Notice urgent text={whyRefused(refusal, t, language)} />}
          <Button label={t('common.save')} disabled={!canSave} onPress={save} />
        </>
      }
    >
      <AppText tone="muted">{t('importing.times.hint')}</AppText>
      {isWeekly(base) && (
        <>
          <WeekdayTabs
            shown={day}
            marked={invalid.flatMap(daysOf)}
            onShow={setDay}
          />
          <RowCard
            icon="calendar"
            title={t('importing.times.everyDay')}
            trailing={
              <Toggle
                label={t('importing.times.everyDay')}
                on={everyDay}
                onChange={setEveryDay}
              />
            }
          />
        </>
      )}
      <Box card gap="m">
        {meals
          .filter(meal => isServedOn(meal, day))
          .map(({ id, name, time }) => (
            <MealFields
              key={id}
              name={name}
              time={time}
              onChange={fields => change(id, fields)}
              // On a phone, Return only puts the keyboard away.
              onSubmit={canSave && Platform.OS === 'web' ? save : undefined}
            />
          ))}
      </Box>
      {guard.question}
    </Page>
  );
}
