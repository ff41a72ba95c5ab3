import { LANGUAGES } from '../../../core/schemas/basics.schema';
import type { Device, Tabs, Unsubscribe } from '../../types/device.type';

function listen(
  target: EventTarget,
  events: string[],
  listener: (event: Event) => void,
): Unsubscribe {
  const controller = new AbortController();
  events.forEach(event =>
    target.addEventListener(event, listener, { signal: controller.signal }),
  );
  return () => controller.abort();
}

export const browserDevice: Device = {
  now: () => Date.now(),
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  language: () =>
    navigator.languages.flatMap(tag =>
      LANGUAGES.filter(language => tag.split('-')[0] === language),
    )[0] ?? 'en',
  onVisibility: listener =>
    listen(document, ['visibilitychange'], () => listener(!document.hidden)),
  onNetwork: listener => {
    if (!navigator.onLine) listener(false);
    return listen(window, ['online', 'offline'], () =>
      listener(navigator.onLine),
    );
  },
};

export function askBeforeClosing(): Unsubscribe {
  return listen(window, ['beforeunload'], event => event.preventDefault());
}

export function browserTabs(): Tabs {
  const channel = new BroadcastChannel('denk');
  return {
    post: message => channel.postMessage(message),
    onMessage: listener =>
      listen(channel, ['message'], event =>
        listener((event as MessageEvent).data),
      ),
  };
}
