import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WEEKDAYS } from '../../../core/helpers/calendar.helper';
import {
  isServedOn,
  type Meal,
  REMINDER_OFFSETS,
} from '../../../core/schemas/list.schema';
import { SPACE } from '../../constants/theme';
import { useMessages } from '../../context/messages';
import { useTheme } from '../../context/theme';
import type { ReminderPermission } from '../../hooks/useReminderPermission';
import { useAppDispatch } from '../../hooks/useStore';
import type { Slot } from '../../notifications/slots';
import { submitEdit } from '../../store/edit.thunks';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Segments } from '../Segments';
import { Toggle } from '../Toggle';

type Props = ReminderPermission & { listId: string; slot: Slot };

/** One meal's reminder, on all the days that have that meal. */
export function SlotSetting({
  listId,
  slot,
  permission,
  allow,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const { rule } = useTheme();
  const dispatch = useAppDispatch();

  const reminded = slot.filter(meal => meal.notify);
  const on = reminded.length > 0;
  const { name, time, offsetMin } = reminded[0] ?? slot[0];
  const days = WEEKDAYS.filter(day =>
    (on ? reminded : slot).some(meal => isServedOn(meal, day)),
  ).map(day => t(`common.weekdayShort.${day}`));
  const when =
    days.length < WEEKDAYS.length ? `${time} · ${days.join(', ')}` : time;
  const disabled = permission === 'denied';

  function change(fields: Pick<Meal, 'notify' | 'offsetMin'>): void {
    const meals = slot.map(({ id }) => ({ id, ...fields }));
    if (dispatch(submitEdit({ kind: 'changeList', listId, patch: { meals } })))
      toast({ text: t('reminders.notSaved') });
  }

  async function toggle(notify: boolean): Promise<void> {
    if (!notify || (await allow())) change({ notify, offsetMin });
    else toast({ text: t('reminders.notAllowed') });
  }

  return (
    <Box gap="xs" style={[styles.slot, { borderColor: rule }]}>
      <Box horizontal gap="s">
        <Box fills>
          <AppText weight="semibold">{name}</AppText>
          <AppText variant="caption" tone="muted">
            {when}
          </AppText>
        </Box>
        <Toggle
          label={t('reminders.toggle', { name, when })}
          on={on}
          disabled={disabled}
          onChange={toggle}
        />
      </Box>
      {on && (
        <Segments
          label={t('reminders.offset', { name, when })}
          options={REMINDER_OFFSETS.map(minutes => ({
            value: minutes,
            label: minutes
              ? t('reminders.before', { minutes })
              : t('reminders.onTime'),
          }))}
          value={offsetMin}
          disabled={disabled}
          onChange={minutes => change({ notify: true, offsetMin: minutes })}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  slot: { paddingTop: SPACE.s, borderTopWidth: 1 },
});
