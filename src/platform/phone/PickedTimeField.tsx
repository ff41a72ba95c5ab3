import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { parseTime } from '../../../core/helpers/time.helper';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Touch } from '../../components/Touch';
import { RADIUS, SPACE } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import type { TimeFieldProps } from '../../types/services.type';

// A meal's time belongs to no date or zone, so the picker works in UTC.
const PICKER = { mode: 'time', timeZoneName: 'UTC' } as const;

function toDate(time: string): Date {
  return new Date(`2024-01-01T${parseTime(time) ?? '12:00'}:00Z`);
}

function toTime(date: Date): string {
  return date.toISOString().slice(11, 16);
}

/** Opens the system's time picker: Android's own dialog, or the iPhone's wheels in a sheet. */
export function PickedTimeField({
  label,
  value,
  invalid,
  onChange,
}: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const [onWheels, setOnWheels] = useState<Date | null>(null);

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setOnWheels(toDate(value));
    DateTimePickerAndroid.open({
      ...PICKER,
      is24Hour: true,
      value: toDate(value),
      onValueChange: (_, date) => onChange(toTime(date)),
    });
  }

  return (
    <>
      <Touch
        aria-label={label}
        aria-valuetext={value}
        onPress={open}
        style={[
          styles.field,
          {
            backgroundColor: theme.input,
            borderColor: invalid ? theme.danger : theme.inputBorder,
          },
        ]}
      >
        <Icon name="clock" tone="muted" size={18} />
        <AppText variant="strong">{value || '--:--'}</AppText>
      </Touch>
      {onWheels && (
        <Sheet title={label} onClose={() => setOnWheels(null)}>
          <DateTimePicker
            {...PICKER}
            display="spinner"
            // Gives 24-hour wheels, as the app writes its times in both languages.
            locale="en-GB"
            themeVariant={theme.isDark ? 'dark' : 'light'}
            value={onWheels}
            onValueChange={(_, date) => setOnWheels(date)}
            style={styles.wheels}
          />
          <Button
            label={t('common.save')}
            onPress={() => {
              onChange(toTime(onWheels));
              setOnWheels(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  wheels: { alignSelf: 'center' },
});
