import type { i18n } from 'i18next';

import { createTranslator, speak } from '../i18n/translator';
import type { StoreServices } from '../types/services.type';

import { chosenLanguage, keepLanguage } from './keepLanguage';
import { stopAll } from './observe';
import { type OpenStore, openStore } from './openStore';

export type Launched = OpenStore & { translator: i18n };

/** All that the app needs but a screen: Android wakes it without one when a reminder is due. */
export async function launch(services: StoreServices): Promise<Launched> {
  const { device } = services;
  const translator = createTranslator();
  const [{ store, close }] = await Promise.all([
    openStore(services),
    // Most people keep the device's language, so its texts load while storage is read.
    speak(translator, device.language()).catch(() => undefined),
  ]);

  try {
    await speak(translator, chosenLanguage(store.getState(), device));
  } catch (failure) {
    close();
    throw failure;
  }
  const stop = keepLanguage(store, device, translator);
  return { store, translator, close: stopAll([stop, close]) };
}
