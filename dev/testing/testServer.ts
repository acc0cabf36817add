import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  buildServerEnvironment,
  getServerProgram,
  runServerProgram,
  SERVER_DIRECTORY,
} from '../scripts/processes';
import { getApiCommand, getWorkerCommand, type ServerCommand } from '../scripts/serverCommands';

const START_TIMEOUT_MS = 90_000;

export interface TestServer {
  apiUrl: string;
  /** The settings that point a server program at this server's database. */
  environment: Record<string, string>;
  apiProcess: ChildProcess;
  stop(): Promise<void>;
}

interface TestServerOptions {
  hasCeleryWorker?: boolean;
  apiWorkerCount?: number;
  /** Appends everything that the server logs to this file. */
  logFilePath?: string;
}

/** Starts the real server on loopback, on a new database that `stop` drops. */
export async function startTestServer({
  hasCeleryWorker = false,
  apiWorkerCount = 2,
  logFilePath,
}: TestServerOptions = {}): Promise<TestServer> {
  const name = `verandah_test_${randomBytes(6).toString('hex')}`;
  const baseUrl = process.env.DATABASE_URL ?? 'postgresql://localhost';
  const environment = {
    DATABASE_URL: baseUrl.replace(/^([^/]+\/\/[^/?]*)[^?]*/, `$1/${name}`),
  };
  runServerProgram('python', ['-m', 'verandah_dev', 'prepare', '--no-demo-data'], environment);

  const address = `127.0.0.1:${await findFreePort()}`;
  const apiCommand = getApiCommand('verandah_dev.testing_wsgi', address, apiWorkerCount);
  const apiProcess = startProcess(apiCommand, environment, logFilePath);
  const processes = [apiProcess];
  if (hasCeleryWorker)
    processes.push(
      startProcess(
        [...getWorkerCommand(), `--loglevel=${getLogLevel(logFilePath)}`],
        environment,
        logFilePath,
      ),
    );

  async function stop(): Promise<void> {
    await Promise.all(processes.map(stopProcess));
    runServerProgram('python', ['-m', 'verandah_dev', 'drop-test-database'], environment);
  }

  const apiUrl = `http://${address}`;
  await waitUntilReady(apiUrl, apiProcess).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return { apiUrl, environment, apiProcess, stop };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function getLogLevel(logFilePath: string | undefined): string {
  return logFilePath ? 'INFO' : 'ERROR';
}

function startProcess(
  [program, ...args]: ServerCommand,
  environment: Record<string, string>,
  logFilePath?: string,
): ChildProcess {
  const logFile = logFilePath ? openSync(logFilePath, 'a') : null;
  return spawn(getServerProgram(program), args, {
    cwd: SERVER_DIRECTORY,
    env: buildServerEnvironment({ ...environment, LOG_LEVEL: getLogLevel(logFilePath) }),
    stdio: ['ignore', logFile ?? 'ignore', logFile ?? 'inherit'],
  });
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill('SIGTERM');
  await once(child, 'exit');
}

async function waitUntilReady(apiUrl: string, apiProcess: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline && apiProcess.exitCode === null) {
    const response = await fetch(`${apiUrl}/health/ready`).catch(() => null);
    if (response?.ok) return;
    await sleep(100);
  }
  throw new Error(`Test server did not become ready: apiUrl=${apiUrl}`);
}
