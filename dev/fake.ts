import { createInterface } from 'node:readline';

import { DEMO_LOGINS, seedDemo } from './demo/seed';
import { FAULTS } from './memory/faults';
import { startMemoryBackend } from './memory/memoryBackend';
import { freeWebAddress, serveWebApp } from './webApp';

const HINT = `To give the backend a fault, type one of: ${FAULTS.join(', ')}`;

async function main(): Promise<void> {
  const backend = await startMemoryBackend();
  const webAddress = await freeWebAddress();
  await seedDemo(backend.address);
  await serveWebApp(webAddress, backend.address);

  console.log(`Denk is at ${webAddress}/app/`);
  console.log(DEMO_LOGINS);
  console.log(
    'The backend is in memory, and forgets everything when it stops.',
  );
  console.log(HINT);

  for await (const line of createInterface({ input: process.stdin })) {
    const fault = FAULTS.find(name => name === line.trim());
    if (fault) backend.setFault(fault);
    console.log(fault ? `Fault: ${fault}` : HINT);
  }
}

main();
