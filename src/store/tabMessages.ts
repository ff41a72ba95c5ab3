import type { UnknownAction } from '@reduxjs/toolkit';

import type { Tabs } from '../types/device.type';

export type TabMessage =
  | { about: 'opened' }
  | { about: 'closed'; userId: string; expired: boolean }
  | { about: 'action'; action: UnknownAction; userId: string | undefined };

export function tellTabs(tabs: Tabs, message: TabMessage): void {
  tabs.post(message);
}
