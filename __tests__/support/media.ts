import type { FakeDevice } from '@/dev/standIns';
import type { FakeFile } from '@/dev/standIns/mediaPicker';

import { buildResponse, interceptUrl } from './responses';

/** Adds `:itemCount` rows without objects, captioned from "Scan 1", which is the newest. */
export const ADD_MEDIA_ITEMS_SQL = `
  INSERT INTO media_items (org_id, id, client_id, uploader_id, kind, file_name, caption, mime,
    size_bytes, storage_key, payload_hash, created_at, received_at)
  SELECT :orgId, gen_random_uuid(), :clientId, :userId, 'document', 'scan.pdf', 'Scan ' || number,
    'application/pdf', 500000, 'none', 'none', now() - number * interval '1 minute', now()
  FROM generate_series(1, :itemCount) AS number`;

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
  return interceptUrl(device, '/media', async (config) =>
    buildResponse(config, status, data, headers),
  );
}
