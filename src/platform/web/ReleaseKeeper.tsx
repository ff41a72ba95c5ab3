import { type ReactNode, useContext, useEffect } from 'react';
import { I18nContext } from 'react-i18next';
import { registerSW } from 'virtual:pwa-register';

import { useMessages } from '../../context/messages';

import { browserDevice } from './device';

const INSTALL_AFTER_MS = 300;

/** With no service worker to keep this release's files, a page that outlives it can only start afresh. */
async function reloadIfWithdrawn(): Promise<void> {
  const ownFile = await fetch(import.meta.url, {
    method: 'HEAD',
    cache: 'no-store',
  }).catch(() => null);
  if (ownFile?.status === 404) location.reload();
}

/**
 * Stores the app for use offline. A new release waits, so that open tabs keep
 * their own files, until the user takes it or closes them all.
 */
export function ReleaseKeeper(): ReactNode {
  const { i18n } = useContext(I18nContext);
  const { toast } = useMessages();

  useEffect(() => {
    function install(): void {
      const update = registerSW({
        onNeedRefresh: () =>
          toast({
            text: i18n.t('common.newRelease.text'),
            action: {
              label: i18n.t('common.newRelease.action'),
              onPress: () => {
                // The library reloads only a tab that began with the app already stored.
                navigator.serviceWorker.addEventListener(
                  'controllerchange',
                  () => location.reload(),
                );
                update();
              },
            },
          }),
        // An installed app may go for weeks without a page load, which is when a browser looks.
        onRegisteredSW: (_, registration) =>
          browserDevice.onVisibility(visible => {
            if (visible) registration?.update().catch(() => undefined);
          }),
      });
    }
    // The first screen has the network and the processor to itself.
    const timer = setTimeout(install, INSTALL_AFTER_MS);
    addEventListener('vite:preloadError', reloadIfWithdrawn);
    return () => {
      clearTimeout(timer);
      removeEventListener('vite:preloadError', reloadIfWithdrawn);
    };
  }, [i18n, toast]);

  return null;
}
