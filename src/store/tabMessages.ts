import type { UnknownAction } from '@reduxjs/toolkit';

import type { Tabs } from '../types/device.type';

export type TabMessage =
  | { about: 'session' }
  | { about: 'action'; action: UnknownAction; userId: string | undefined };

export function tellTabs(tabs: Tabs, message: TabMessage): void {
  tabs.post(message);
}
