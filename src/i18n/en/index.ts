import { account } from './account';
import { common } from './common';
import { exports } from './exports';
import { history } from './history';
import { importing } from './importing';
import { reminders } from './reminders';
import { review } from './review';
import { scan } from './scan';
import { settings } from './settings';
import { share } from './share';
import { swap } from './swap';
import { tables } from './tables';
import { today } from './today';

export const texts = {
  account,
  common,
  exports,
  history,
  importing,
  reminders,
  review,
  scan,
  settings,
  share,
  swap,
  tables,
  today,
};
