import type { i18n } from 'i18next';

import type { Language } from '../../core/schemas/basics.schema';
import { speak } from '../i18n/translator';
import type { Device, Unsubscribe } from '../types/device.type';

import { observe, stopAll } from './observe';
import { selectPreferences } from './preferences.slice';
import type { AppStore, RootState } from './root';
import { retryDelay } from './sync/retry';

export function chosenLanguage(state: RootState, device: Device): Language {
  const { language } = selectPreferences(state);
  return language === 'system' ? device.language() : language;
}

/** Follows the chosen language, and keeps asking for texts that could not be fetched. */
export function keepLanguage(
  store: AppStore,
  device: Device,
  translator: i18n,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastTurn = Promise.resolve();

  function follow(failures: number): void {
    clearTimeout(timer);
    // In turn, so that slow texts never overtake a later choice.
    lastTurn = lastTurn
      .then(() => speak(translator, chosenLanguage(store.getState(), device)))
      .catch(() => {
        timer = setTimeout(() => follow(failures + 1), retryDelay(failures));
      });
  }

  return stopAll([
    observe(
      store,
      state => chosenLanguage(state, device),
      () => follow(0),
    ),
    () => clearTimeout(timer),
  ]);
}
