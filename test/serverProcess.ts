import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  closeSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const LISTENING = /listening at (http:[\w/.:]+)/;

type Options = {
  databaseUrl: string;
  /** What Node runs; the server's source unless given. */
  args?: string[];
  environment?: Record<string, string>;
};

/** A server in a process of its own, on the real clock. */
export async function startServerProcess({
  databaseUrl,
  args = ['--import', 'tsx', 'server/src/main.ts'],
  environment,
}: Options) {
  const folder = mkdtempSync(join(tmpdir(), 'denk-server-'));
  const logFile = join(folder, 'log');
  const output = () => readFileSync(logFile, 'utf8');

  async function launch(port: string) {
    const log = openSync(logFile, 'w');
    const child = spawn(process.execPath, args, {
      stdio: ['ignore', log, log],
      env: {
        ...process.env,
        TZ: 'UTC',
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        LOG_LEVEL: 'info',
        PORT: port,
        TRIES_PER_ADDRESS: '1000000',
        ...environment,
      },
    });
    closeSync(log);
    const exited = once(child, 'exit');
    while (!LISTENING.test(output())) {
      if (child.exitCode !== null)
        throw new Error(`The server did not start:\n${output()}`);
      await sleep(50);
    }
    return { child, exited, address: LISTENING.exec(output())![1]! };
  }

  let running = await launch('0');
  const { address } = running;

  /** With no chance to finish anything. */
  async function kill() {
    running.child.kill('SIGKILL');
    await running.exited;
  }

  return {
    address,
    databaseUrl,
    output,
    pid: () => running.child.pid!,
    /** Kills it, and starts another at the same address. */
    crashAndRestart: async () => {
      await kill();
      running = await launch(new URL(address).port);
    },
    /** Asks it to stop, and gives its exit code. */
    stop: async (): Promise<number | null> => {
      running.child.kill('SIGTERM');
      return (await running.exited)[0];
    },
    close: async () => {
      await kill();
      rmSync(folder, { recursive: true });
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
