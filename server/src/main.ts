import { fileURLToPath } from 'node:url';

import closeWithGrace from 'close-with-grace';

import { createServer } from './server';
import { readSettings } from './settings';

function blame(setting: string): (error: NodeJS.ErrnoException) => never {
  return ({ message, code }) => {
    throw new Error(`${setting} cannot be used: ${message || code}`);
  };
}

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const { app } = await createServer({
    settings,
    now: Date.now,
    webRoot: fileURLToPath(new URL('../web', import.meta.url)),
  }).catch(blame('The database at DATABASE_URL'));

  closeWithGrace({ logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'Stopping after a fault');
    else app.log.info({ signal }, 'Stopping');
    await app.close();
  });
  await app
    .listen({ host: settings.host, port: settings.port })
    .catch(blame('HOST or PORT'));
}

main().catch((error: Error) => {
  console.error(`Denk did not start. ${error.message}`);
  process.exit(1);
});
