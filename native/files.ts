import { Directory, File, Paths } from 'expo-file-system';

import type { FileAdapter } from '@/lib/adapters/files';

const DECRYPTED_DIRECTORY_NAME = 'Decrypted';
/** The others are where Expo's modules write, inside the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = [
  DECRYPTED_DIRECTORY_NAME,
  'ImagePicker',
  'DocumentPicker',
  'ImageManipulator',
];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function writeBytes(file: File, bytes: Uint8Array): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
}

export function createNativeFileAdapter(): FileAdapter {
  return {
    async writeFile(path, bytes) {
      const partialFile = new File(Paths.document, `${path}.partial`);
      await writeBytes(partialFile, bytes);
      await partialFile.move(new File(Paths.document, path), { overwrite: true });
    },
    readFile: async (path) => new File(Paths.document, path).bytes(),
    async listFileNames(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    deleteFile: async (path) => deleteIfPresent(new File(Paths.document, path)),
    deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),

    async writeTemporaryFile(name, _mime, bytes) {
      const file = new File(Paths.cache, DECRYPTED_DIRECTORY_NAME, name);
      await writeBytes(file, bytes);
      return file.uri;
    },
    readTemporaryFile: async (uri) => new File(uri).bytes(),
    deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
    async deleteAllTemporaryFiles() {
      for (const name of TEMPORARY_DIRECTORY_NAMES) {
        deleteIfPresent(new Directory(Paths.cache, name));
      }
    },
    async appendFormFile(form, fieldName, { uri, name, mime }) {
      // React Native's XMLHttpRequest streams a part of this shape from disk.
      form.append(fieldName, { uri, name, type: mime } as unknown as Blob);
    },
  };
}
