import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import type { FakeDevice } from '@/dev/standIns';
import type { FakeFile } from '@/dev/standIns/mediaPicker';

/** Builds a file that starts like a PDF. */
export function buildPdfFile(sizeBytes = 100): FakeFile {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(new TextEncoder().encode('%PDF-1.4 Discharge summary'));
  return { name: 'Discharge summary.pdf', mime: 'application/pdf', bytes };
}

/** Answers each upload with `status` in place of the server. Returns a function that stops it. */
export function answerUploadsWith(
  device: FakeDevice,
  status: number,
  data: unknown,
  headers = {},
): () => void {
  const { intercept } = device.network;
  const answer = (config: InternalAxiosRequestConfig): AxiosResponse => ({
    status,
    statusText: '',
    data,
    headers,
    config,
  });
  device.network.intercept = async (config, send) =>
    config.url === '/media' ? answer(config) : send(config);
  return () => {
    device.network.intercept = intercept;
  };
}
