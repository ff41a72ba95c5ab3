import type { i18n } from 'i18next';
import { useEffect, useState } from 'react';

import type { Language } from '../../core/schemas/basics.schema';
import { createTranslator, speak } from '../i18n/translator';
import { observe, stopAll } from '../store/observe';
import { type OpenStore, openStore } from '../store/openStore';
import { selectPreferences } from '../store/preferences.slice';
import type { RootState } from '../store/root';
import type { StoreServices } from '../types/services.type';

type Launched = OpenStore & { translator: i18n };

async function launch(services: StoreServices): Promise<Launched> {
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

/** Opens the device's copy and its language. Null until then. */
export function useLaunch(services: StoreServices): Launched | 'failed' | null {
  const [launched, setLaunched] = useState<Launched | 'failed' | null>(null);
  useEffect(() => {
    const launching = launch(services).then(
      app => {
        setLaunched(app);
        return app.close;
      },
      () => setLaunched('failed'),
    );
    return () => {
      launching.then(close => close?.());
    };
  }, [services]);
  return launched;
}
