/* global self */

/** A tap on a reminder brings Denk to the front, on the list that it is about. */
async function openList({ followId }) {
  const [tab] = await self.clients.matchAll({ includeUncontrolled: true });
  if (!tab) {
    const path = followId ? `followed/${followId}` : 'today';
    return self.clients.openWindow(`/app/${path}`);
  }
  if (!tab.focused) await tab.focus();
  new BroadcastChannel('denk-reminder-taps').postMessage({ followId });
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openList(event.notification.data));
});
