/** The program and arguments of each long-running server process. */
export type ServerCommand = [program: string, ...args: string[]];

export function getApiCommand(entry: string, address: string, workerCount: number): ServerCommand {
  return [
    'gunicorn',
    `${entry}:app`,
    `--bind=${address}`,
    `--workers=${workerCount}`,
    '--worker-class=gevent',
    '--worker-connections=4000',
    '--keep-alive=75',
    '--graceful-timeout=2',
    '--log-level=warning',
    '--no-control-socket',
  ];
}

export function getWorkerCommand(): ServerCommand {
  return [
    'celery',
    '--app=verandah_dev.wsgi:celery',
    '--quiet',
    'worker',
    '--pool=threads',
    '--concurrency=4',
    '--without-mingle',
    '--without-gossip',
  ];
}
