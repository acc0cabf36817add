import { MAX_MEDIA_BYTES } from '@/constants/limits';
import type { Adapters } from '@/lib/adapters';
import type { PickedFile } from '@/lib/adapters/mediaPicker';

import { detectFileType, JPEG, PDF } from './fileTypes';
import { MAX_FILE_NAME_LENGTH, PHOTO_MAX_EDGE_PX, PHOTO_QUALITY } from './limits';
import type { Upload } from './upload';

export interface PreparedFile extends Pick<Upload, 'kind' | 'fileName' | 'mime'> {
  bytes: Uint8Array;
}

export type FileProblem = 'tooLarge' | 'unsupportedType';

type FileAdapters = Pick<Adapters, 'files' | 'images'>;

/** Turns a picked file into what the server accepts: a PDF, or a JPEG without location tags. */
export async function prepareFile(
  adapters: FileAdapters,
  file: PickedFile,
): Promise<PreparedFile | FileProblem> {
  if (file.mime.startsWith('image/')) return preparePhoto(adapters, file);
  // Checked before reading, because a file of any size can be picked.
  if ((file.sizeBytes ?? 0) > MAX_MEDIA_BYTES) return 'tooLarge';
  const bytes = await adapters.files.readTemporaryFile(file.uri);
  if (bytes.length > MAX_MEDIA_BYTES) return 'tooLarge';
  // A photo that was saved without an extension has no declared type.
  if (detectFileType(bytes) !== PDF) return preparePhoto(adapters, file);
  return { kind: 'document', fileName: getFileName(file, PDF.extension), mime: PDF.mime, bytes };
}

async function preparePhoto(
  { files, images }: FileAdapters,
  file: PickedFile,
): Promise<PreparedFile | FileProblem> {
  const jpegUri = await images
    .convertToJpeg(file.uri, { maxEdgePx: PHOTO_MAX_EDGE_PX, quality: PHOTO_QUALITY })
    .catch(() => null);
  if (jpegUri === null) return 'unsupportedType';
  try {
    const bytes = await files.readTemporaryFile(jpegUri);
    return { kind: 'photo', fileName: getFileName(file, JPEG.extension), mime: JPEG.mime, bytes };
  } finally {
    await files.deleteTemporaryFile(jpegUri);
  }
}

function getFileName({ name }: PickedFile, extension: string): string {
  const baseCharacters = [...name.replace(/\.\w{1,5}$/, '')];
  const baseName = baseCharacters.slice(0, MAX_FILE_NAME_LENGTH - extension.length - 1).join('');
  return `${baseName}.${extension}`;
}
