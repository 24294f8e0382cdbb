import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import { toDateKey } from '../helpers/date.helper';
import type { AppPlatform } from '../platform/platform.interface';
import type { DateKey } from '../types/date.type';
import type { DeviceLocale } from '../types/language.type';

/** The device state that the screens follow. */
interface Environment {
  today: DateKey;
  hour: number;
  deviceLocale: DeviceLocale;
}

export function readEnvironment({ clock, locale }: AppPlatform): Environment {
  const now = clock.getNow();
  return { today: toDateKey(now), hour: now.getHours(), deviceLocale: locale.getDeviceLocale() };
}

export const environmentSlice = createSlice({
  name: 'environment',
  // `createAppStore` always preloads this slice.
  initialState: {} as Environment,
  reducers: {
    setEnvironment(state, { payload }: PayloadAction<Environment>) {
      state.today = payload.today;
      state.hour = payload.hour;
      if (!isEqual(state.deviceLocale, payload.deviceLocale)) {
        state.deviceLocale = payload.deviceLocale;
      }
    },
  },
  selectors: {
    selectToday: state => state.today,
    selectHour: state => state.hour,
    selectDeviceLocale: state => state.deviceLocale,
    /** In the US, body weight is in pounds and labels are per serving. */
    selectIsUsRegion: state => state.deviceLocale.regionCode === 'US',
  },
});

export const { setEnvironment } = environmentSlice.actions;
export const { selectToday, selectHour, selectDeviceLocale, selectIsUsRegion } =
  environmentSlice.selectors;
