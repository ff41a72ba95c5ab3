import type { Reading } from '../../../types/reading.type';

import { browserPages } from './browserPages';

export const browserReading: Reading = {
  source: browserPages,
  reader: {
    read: (files, options) =>
      import('./startReader').then(
        ({ readInWorker }) => readInWorker(files, options),
        () => ({ kind: 'ModelMissing' }),
      ),
  },
};
