import type { i18n } from 'i18next';

import type { Language } from '../../core/schemas/basics.schema';
import { createTranslator, speak } from '../i18n/translator';
import type { StoreServices } from '../types/services.type';

import { observe, stopAll } from './observe';
import { type OpenStore, openStore } from './openStore';
import { selectPreferences } from './preferences.slice';
import type { RootState } from './root';

export type Launched = OpenStore & { translator: i18n };

/** All that the app needs but a screen: Android wakes it without one when a reminder is due. */
export async function launch(services: StoreServices): Promise<Launched> {
  const { store, close } = await openStore(services);
  const translator = createTranslator();

  function selectLanguage(state: RootState): Language {
    const { language } = selectPreferences(state);
    return language === 'system' ? services.device.language() : language;
  }

  await speak(translator, selectLanguage(store.getState()));
  const stop = observe(store, selectLanguage, language =>
    speak(translator, language),
  );
  return { store, translator, close: stopAll([stop, close]) };
}
