import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');

/** Returns a program of the virtual environment that `poetry -C server install` creates. */
export function getServerProgram(name: string): string {
  return path.join(SERVER_DIRECTORY, '.venv', 'bin', name);
}

export function buildServerEnvironment(overrides: Record<string, string> = {}): NodeJS.ProcessEnv {
  const pythonPath = [
    SERVER_DIRECTORY,
    path.join(REPOSITORY_ROOT, 'dev/server'),
    path.join(REPOSITORY_ROOT, 'benchmarks'),
  ];
  return {
    ...process.env,
    PYTHONPATH: pythonPath.join(path.delimiter),
    // Celery warns at length when it runs as root, as it does in a container.
    PYTHONWARNINGS: "ignore:You're running the worker with superuser",
    ...overrides,
  };
}

/** Runs a server program to its end, and returns its standard output. */
export function runServerProgram(
  name: string,
  args: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(getServerProgram(name), args, {
    cwd: SERVER_DIRECTORY,
    env: buildServerEnvironment(environment),
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
