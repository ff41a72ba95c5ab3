import type { AppleSignIn } from '../../types/apple.type';

export const browserApple = {} as AppleSignIn;
