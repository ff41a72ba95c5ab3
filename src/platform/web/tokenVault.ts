import type { TokenVault } from '../../types/device.type';

const KEY = 'denk.token';

export const browserTokens: TokenVault = {
  read: async userId => {
    const held: { userId: string; token: string } | null = JSON.parse(
      localStorage.getItem(KEY) ?? 'null',
    );
    return held?.userId === userId ? held.token : null;
  },
  write: async (userId, token) =>
    localStorage.setItem(KEY, JSON.stringify({ userId, token })),
  clear: async () => localStorage.removeItem(KEY),
};

export function holdsToken(): boolean {
  return localStorage.getItem(KEY) !== null;
}
