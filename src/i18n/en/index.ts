import { exports } from './exports';
import { texts as first } from './first';
import { history } from './history';
import { importing } from './importing';
import { review } from './review';
import { scan } from './scan';
import { settings } from './settings';
import { share } from './share';
import { swap } from './swap';
import { tables } from './tables';

export const texts = {
  ...first,
  exports,
  history,
  importing,
  review,
  scan,
  settings,
  share,
  swap,
  tables,
};
