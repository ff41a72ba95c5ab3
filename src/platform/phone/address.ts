import Config from 'react-native-config';

const address = Config.DENK_ADDRESS?.replace(/\/+$/, '') ?? '';
if (!/^https?:\/\/[^/]+$/.test(address))
  throw new Error('Set DENK_ADDRESS in .env, as .env.example shows');

/** The server, which also serves the web app. */
export const ADDRESS = address;
