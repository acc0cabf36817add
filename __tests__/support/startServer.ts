import { startTestServer, type TestServer } from '../../dev/testing/testServer';

declare global {
  var testServer: TestServer | undefined;
}

export default async function startServer(): Promise<void> {
  globalThis.testServer = await startTestServer({ hasCeleryWorker: true });
  process.env.TEST_API_URL = globalThis.testServer.apiUrl;
}
