import type { Unsubscribe } from '../types/device.type';

import type { AppStore, RootState } from './root';

/** Calls the listener with the selected value now, and again whenever it changes. */
export function observe<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let last = select(store.getState());
  const stop = store.subscribe(() => {
    const value = select(store.getState());
    if (value === last) return;
    last = value;
    listener(value);
  });
  listener(last);
  return stop;
}

export function stopAll(stops: Unsubscribe[]): Unsubscribe {
  return () => stops.forEach(stop => stop());
}
