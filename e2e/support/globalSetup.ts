import { startTestServer } from '../../dev/testing/testServer';
import { startPreviewServer } from './previewServer';

/** Serves the exported preview beside a real API and Celery worker. */
export default async function startServers(): Promise<() => Promise<void>> {
  const testServer = await startTestServer({ hasCeleryWorker: true });
  const preview = await startPreviewServer(testServer.apiUrl).catch(async (error: unknown) => {
    await testServer.stop();
    throw error;
  });
  process.env.TEST_API_URL = testServer.apiUrl;
  process.env.TEST_PREVIEW_URL = preview.url;
  return async () => {
    preview.close();
    await testServer.stop();
  };
}
