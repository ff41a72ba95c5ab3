import getPort from 'get-port';

import { createServer } from '../server/src/server';
import { readSettings } from '../server/src/settings';

import { startAppleStandIn } from './apple/standIn';
import { devDatabase } from './database';
import { DEMO_LOGINS, seedDemo } from './demo/seed';
import { type Mail, startMailSink } from './mailSink';
import { freeWebAddress, serveWebApp } from './webApp';

function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n\n${text}`);
}

// server/.env is not read: it may name a real database, which must get no demo logins.
async function main(): Promise<void> {
  const databaseUrl = await devDatabase();
  const webAddress = await freeWebAddress();
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    ...(await startMailSink(printMail)).environment,
    ...(await startAppleStandIn(Date.now)).environment,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: webAddress,
  });

  const { app } = await createServer({ settings, now: Date.now });
  const apiAddress = await app.listen({
    host: settings.host,
    port: await getPort({ host: settings.host, port: 3000 }),
  });
  await seedDemo(apiAddress);
  await serveWebApp(webAddress, apiAddress);

  console.log(`Denk is at ${webAddress}/app/`);
  console.log(DEMO_LOGINS);
  console.log(`The API, for phone builds, is at ${apiAddress}`);
  console.log('Mail is printed here, and Apple is a stand-in.');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
