/** `npm run dev`. With `-- --lan`, the API and Metro also listen for a phone on the network. */
import { existsSync, mkdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import accounts from '../accounts.json';
import {
  buildServerEnvironment,
  getServerProgram,
  REPOSITORY_ROOT,
  runServerProgram,
  SERVER_DIRECTORY,
} from './processes';
import { getApiCommand, getWorkerCommand, type ServerCommand } from './serverCommands';

const MIN_NODE_VERSION = '22.13';
const PORTS = {
  API_PORT: Number(process.env.API_PORT ?? 8000),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8082),
};

function exitWithMessage(message: string): never {
  console.error(`Error: ${message}`);
  process.exit(1);
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

async function checkPrerequisites(): Promise<void> {
  const nodeVersion = process.versions.node;
  if (nodeVersion.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    exitWithMessage(`Node ${nodeVersion} is older than ${MIN_NODE_VERSION}; put Node 24 on PATH.`);
  }
  if (!existsSync(getServerProgram('gunicorn'))) {
    exitWithMessage("The server's Python packages are missing; run poetry -C server install.");
  }
  for (const [setting, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port))) exitWithMessage(`Port ${port} is in use; set ${setting}.`);
  }
}

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  return address ?? exitWithMessage('This computer has no network address; run without --lan.');
}

function printSummary(host: string, isOnLan: boolean): void {
  const lanHint = isOnLan ? '' : '  (for a phone: npm run dev -- --lan)';
  console.log(`
  Browser preview  http://localhost:${PORTS.PREVIEW_PORT}
  Metro            http://${host}:${PORTS.METRO_PORT}${lanHint}
  API              http://${host}:${PORTS.API_PORT}

  Organisation  Username      Password          Role`);
  for (const { code, users } of accounts.organisations) {
    for (const { username, password, role } of users) {
      console.log(`  ${code.padEnd(14)}${username.padEnd(14)}${password.padEnd(18)}${role}`);
    }
  }
  console.log('\n  Ctrl-C stops everything.\n');
}

function describeServerProcess(name: string, [program, ...args]: ServerCommand) {
  const command = [getServerProgram(program), ...args].map((part) => `"${part}"`).join(' ');
  return { name, command, cwd: SERVER_DIRECTORY, env: buildServerEnvironment() };
}

function describeExpoProcess(name: string, options: string, apiHost: string) {
  const env = {
    EXPO_PUBLIC_API_URL: `http://${apiHost}:${PORTS.API_PORT}`,
    EXPO_NO_TELEMETRY: '1',
    // The lock file fixes the versions, so Expo need not ask its servers about them.
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
  };
  return { name, command: `npx expo start dev/${name} ${options}`, cwd: REPOSITORY_ROOT, env };
}

async function main(): Promise<void> {
  await checkPrerequisites();
  try {
    runServerProgram('python', ['-m', 'verandah_dev', 'prepare']);
  } catch {
    // The command has printed the cause.
    process.exit(1);
  }

  const isOnLan = process.argv.includes('--lan');
  const host = isOnLan ? findLanAddress() : '127.0.0.1';
  const apiAddress = `${isOnLan ? '0.0.0.0' : host}:${PORTS.API_PORT}`;
  const scheduleFile = path.join(REPOSITORY_ROOT, 'dev/.data/celery-schedule');
  mkdirSync(path.dirname(scheduleFile), { recursive: true });
  const metroHost = isOnLan ? '--lan' : '--localhost';
  printSummary(host, isOnLan);

  const { result } = concurrently(
    [
      describeServerProcess('api', [
        ...getApiCommand('verandah_dev.wsgi', apiAddress, 1),
        '--reload',
      ]),
      describeServerProcess('celery', [
        ...getWorkerCommand(),
        '--beat',
        `--schedule=${scheduleFile}`,
      ]),
      describeExpoProcess('phone', `--dev-client ${metroHost} --port ${PORTS.METRO_PORT}`, host),
      describeExpoProcess('preview', `--localhost --port ${PORTS.PREVIEW_PORT}`, '127.0.0.1'),
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  await result.catch(() => (process.exitCode = 1));
}

void main();
