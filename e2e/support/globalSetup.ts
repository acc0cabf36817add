import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { REPOSITORY_ROOT } from '../../dev/scripts/processes';
import { startTestServer } from '../../dev/testing/testServer';

const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/preview');

async function exportPreview(): Promise<void> {
  if (process.env.REUSE_PREVIEW) return;
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves the exported preview beside a real API and Celery worker. */
export default async function startServers(): Promise<() => Promise<void>> {
  await exportPreview();
  const testServer = await startTestServer({ hasCeleryWorker: true });
  const previewServer = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { etag: true }));
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');

  const { port } = previewServer.address() as AddressInfo;
  process.env.TEST_API_URL = testServer.apiUrl;
  process.env.TEST_PREVIEW_URL = `http://127.0.0.1:${port}/?api=${testServer.apiUrl}`;
  return async () => {
    previewServer.close();
    await testServer.stop();
  };
}
