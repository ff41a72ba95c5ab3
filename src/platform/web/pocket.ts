import type { Pocket } from '../../types/device.type';

const KEY = 'denk.unwritten';

export const browserPocket: Pocket = {
  read: () => localStorage.getItem(KEY),
  write: text => {
    try {
      localStorage.setItem(KEY, text);
    } catch {
      // With no room for it, an older text must not stand in for it.
      localStorage.removeItem(KEY);
    }
  },
  clear: () => localStorage.removeItem(KEY),
};
