import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

const RELAY_DIRECTORY = resolve(__dirname, '../../../relay');
const POETRY_ARGUMENTS = ['run', 'python', '-m', 'dev', '--port', '0', '--temporary'];
const READY_PREFIX = 'relay ready ';

export interface DevelopmentRelay {
  url: string;
  /** Resolves once the relay has dropped its database and exited. */
  stop(): Promise<void>;
}

/** Starts the real relay on a free port, with a database and fragment directory of its own. */
export async function startDevelopmentRelay(): Promise<DevelopmentRelay> {
  const child = spawn('poetry', POETRY_ARGUMENTS, {
    cwd: RELAY_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const terminateRelay = () => child.kill('SIGTERM');
  process.once('exit', terminateRelay);
  const exit = once(child, 'exit').finally(() => process.off('exit', terminateRelay));

  const readyUrl = new Promise<string>((resolveUrl) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.startsWith(READY_PREFIX)) {
        resolveUrl(line.slice(READY_PREFIX.length));
      }
    });
  });
  const earlyExit = exit.then(([exitCode]) => {
    throw new Error(`The relay exited before it was ready: exitCode=${exitCode}`);
  });

  return {
    url: await Promise.race([readyUrl, earlyExit]),
    async stop() {
      terminateRelay();
      await exit;
    },
  };
}
