import getPort from 'get-port';
import type { ProxyOptions } from 'vite';

/** Left alone, the proxy keeps a browser's stream open after the API has cut it. */
const passOnCuts: ProxyOptions['configure'] = proxy =>
  proxy.on('proxyRes', (from, _, to) =>
    from.on('close', () => from.complete || to.destroy()),
  );

/** PORT, or Vite's usual one, or any free port if that is taken. */
export async function freeWebAddress(): Promise<string> {
  const port = Number(process.env.PORT) || 5173;
  return `http://localhost:${await getPort({ host: 'localhost', port })}`;
}

/** Serves the web app from its source, and passes all other paths on to the API. */
export async function serveWebApp(
  address: string,
  apiAddress: string,
): Promise<void> {
  const { createServer } = await import('vite');
  const vite = await createServer({
    logLevel: 'warn',
    clearScreen: false,
    server: {
      port: Number(new URL(address).port),
      strictPort: true,
      proxy: { '^/(?!app/|$)': { target: apiAddress, configure: passOnCuts } },
      warmup: { clientFiles: ['./main.tsx'] },
    },
  });
  await vite.listen();
}
