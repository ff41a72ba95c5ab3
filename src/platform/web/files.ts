import type { Files } from '../../types/files.type';

export const browserFiles = {} as Files;
