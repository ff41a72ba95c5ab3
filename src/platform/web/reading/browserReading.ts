import type { Reading } from '../../../types/reading.type';

export const browserReading = {} as Reading;
