export const JPEG = { mime: 'image/jpeg', extension: 'jpg', signature: '\xff\xd8\xff' } as const;
const PNG = { mime: 'image/png', extension: 'png', signature: '\x89PNG' } as const;
export const PDF = { mime: 'application/pdf', extension: 'pdf', signature: '%PDF' } as const;

const FILE_TYPES = [JPEG, PNG, PDF];

export type FileType = (typeof FILE_TYPES)[number];

/** Identifies a file by its first bytes. */
export function detectFileType(bytes: Uint8Array): FileType | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, 4));
  return FILE_TYPES.find(({ signature }) => header.startsWith(signature));
}

/** Gives "840 KB" or "2.4 MB". */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.max(1, Math.round(sizeBytes / 1024));
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}
