import { account } from './account';
import { common } from './common';
import { reminders } from './reminders';
import { today } from './today';

export const texts = { account, common, reminders, today };
