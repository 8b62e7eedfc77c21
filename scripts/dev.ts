/** `npm run dev`: starts the relay, Metro and the preview, and stops all three together. */
import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import concurrently from 'concurrently';

const HOST = '127.0.0.1';

const PORTS = {
  RELAY_PORT: Number(process.env.RELAY_PORT ?? 8000),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 5173),
};

const PREPARE_DATABASE = `
from dev.databases import exit_on_database_error, get_database_url, prepare_database
with exit_on_database_error():
    prepare_database(get_database_url())
`;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function runRelayPython(code: string): { status: number | null; stderr: string } {
  return spawnSync('poetry', ['-C', 'apps/relay', 'run', 'python', '-c', code], {
    encoding: 'utf8',
  });
}

function checkRelayPrerequisites(): void {
  if (spawnSync('poetry', ['--version']).status !== 0) {
    exitWithMessage('Poetry is not installed. Install it with: pipx install poetry');
  }
  if (runRelayPython('import mayfly_relay.app').status !== 0) {
    exitWithMessage("The relay's packages are missing. Run: poetry -C apps/relay install");
  }
  const { status, stderr } = runRelayPython(PREPARE_DATABASE);
  if (status !== 0) {
    exitWithMessage(stderr.trim());
  }
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, HOST, () => server.close(() => resolve(true)));
  });
}

async function checkPorts(): Promise<void> {
  for (const [variable, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port))) {
      exitWithMessage(`Port ${port} is in use. Stop the process that uses it, or set ${variable}.`);
    }
  }
}

async function main(): Promise<void> {
  await checkPorts();
  checkRelayPrerequisites();

  const { commands, result } = concurrently(
    [
      {
        name: 'relay',
        command: `poetry -C apps/relay run python -m dev --port ${PORTS.RELAY_PORT}`,
      },
      {
        name: 'metro',
        command: `npm run --silent start -- --host ${HOST} --port ${PORTS.METRO_PORT} --no-interactive`,
        cwd: 'apps/mobile',
      },
      {
        name: 'preview',
        command: `npm run --silent preview -- --port ${PORTS.PREVIEW_PORT}`,
        cwd: 'apps/mobile',
        env: { VITE_RELAY_URL: `http://${HOST}:${PORTS.RELAY_PORT}` },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['yellow', 'cyan', 'green'] },
  );
  // Metro's banner scrolls Vite's address out of view.
  commands[0]?.stdout.subscribe((output) => {
    if (output.includes('relay ready')) {
      console.log(
        `\nOpen http://${HOST}:${PORTS.PREVIEW_PORT}/ for two phones. Ctrl-C stops everything.\n`,
      );
    }
  });
  await result.catch(() => (process.exitCode = 1));
}

void main();
