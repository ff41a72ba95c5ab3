import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { dateIn } from '../../core/helpers/calendar.helper';

/** The device's clock, read each minute and on resume. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { now: 0, timeZone: 'UTC', today: '1970-01-01' },
  reducers: {
    clockRead: (
      _,
      { payload }: PayloadAction<{ now: number; timeZone: string }>,
    ) => ({
      ...payload,
      today: dateIn(payload.timeZone, payload.now),
    }),
  },
  selectors: {
    selectNow: clock => clock.now,
    selectToday: clock => clock.today,
    selectTimeZone: clock => clock.timeZone,
  },
});

export const { clockRead } = clockSlice.actions;
export const { selectNow, selectToday, selectTimeZone } = clockSlice.selectors;
