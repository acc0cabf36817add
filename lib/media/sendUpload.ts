import { z } from 'zod';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { FileAdapter } from '@/lib/adapters/files';
import type { ApiClient } from '@/lib/api/apiClient';
import { ApiError } from '@/lib/api/errors';

import type { Upload } from './upload';

/** Progress counts bytes handed to the system, which can still be sending this many. */
const MAX_SEND_BUFFER_BYTES = 1024 * 1024;
/** 128 kbit/s. */
const MIN_BYTES_PER_MS = 16;

/** Resolves once the server has confirmed that it holds the file. */
export async function sendUpload(
  { apiClient, files }: { apiClient: ApiClient; files: FileAdapter },
  upload: Upload,
  bytes: Uint8Array,
  onUploadProgress: (fraction: number) => void,
): Promise<void> {
  const { id, fileName, mime, createdAt } = upload;
  const body = new FormData();
  const fields = { id, fileName, createdAt, caption: upload.caption.trim(), ...upload.target };
  for (const [name, value] of Object.entries(fields)) {
    if (value) body.append(name, value);
  }

  const uri = await files.writeTemporaryFile(id, mime, bytes);
  try {
    await files.appendFormFile(body, 'file', { uri, name: id, mime });
    const timeoutMs =
      REQUEST_TIMEOUT_MS + Math.min(bytes.length, MAX_SEND_BUFFER_BYTES) / MIN_BYTES_PER_MS;
    const response = await apiClient.request('post', '/media', {
      body,
      onUploadProgress,
      timeoutMs,
    });
    if (!z.object({ id: z.literal(id) }).safeParse(response).success) {
      throw new ApiError('offline', `Upload response does not confirm id=${id}`);
    }
  } finally {
    await files.deleteTemporaryFile(uri);
  }
}
