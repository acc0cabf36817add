import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { REPOSITORY_ROOT } from '../../dev/scripts/processes';

const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/preview');

/** Exports the browser preview and serves it. REUSE_PREVIEW=1 serves the previous export. */
export async function startPreviewServer(apiUrl: string): Promise<{ url: string; close(): void }> {
  if (!process.env.REUSE_PREVIEW) {
    await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  }
  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}/?api=${apiUrl}`, close: () => server.close() };
}
