import { fromByteArray, toByteArray } from 'base64-js';

import type { FileAdapter } from '@/lib/adapters/files';

import { createMemoryPartition, type DeviceMemory } from './memory';

export interface FakeFileAdapter extends FileAdapter {
  isFull: boolean;
  /** Runs before a document is written or deleted; throwing simulates a failure at that point. */
  onWrite: (path: string) => void;
  listPaths(): string[];
  listTemporaryUris(): string[];
}

function readBytes(memory: DeviceMemory, key: string): Uint8Array {
  const content = memory.getItem(key);
  if (content === null) throw new Error(`File does not exist: ${key}`);
  return toByteArray(content);
}

/** Adapters on the same `deviceMemory` share their files. */
export function createFakeFileAdapter(deviceMemory: DeviceMemory): FakeFileAdapter {
  const documents = createMemoryPartition(deviceMemory, 'files:');
  const temporaryFiles = createMemoryPartition(deviceMemory, 'temporaryFiles:');
  const listDirectory = (path: string): string[] =>
    documents.listKeys().filter((key) => key.startsWith(`${path}/`));

  function writeBytes(memory: DeviceMemory, key: string, bytes: Uint8Array): void {
    if (adapter.isFull) throw new Error('No space left on device');
    memory.setItem(key, fromByteArray(bytes));
  }

  const adapter: FakeFileAdapter = {
    isFull: false,
    onWrite: () => undefined,
    listPaths: documents.listKeys,
    listTemporaryUris: temporaryFiles.listKeys,

    async writeFile(path, bytes) {
      adapter.onWrite(path);
      writeBytes(documents, path, bytes);
    },
    readFile: async (path) => readBytes(documents, path),
    listFileNames: async (path) => listDirectory(path).map((key) => key.slice(path.length + 1)),
    async deleteFile(path) {
      adapter.onWrite(path);
      documents.removeItem(path);
    },
    deleteDirectory: async (path) => listDirectory(path).forEach(documents.removeItem),

    async writeTemporaryFile(name, _mime, bytes) {
      const uri = `file:///cache/${name}`;
      writeBytes(temporaryFiles, uri, bytes);
      return uri;
    },
    readTemporaryFile: async (uri) => readBytes(temporaryFiles, uri),
    deleteTemporaryFile: async (uri) => temporaryFiles.removeItem(uri),
    deleteAllTemporaryFiles: async () =>
      temporaryFiles.listKeys().forEach(temporaryFiles.removeItem),
    async appendFormFile(form, fieldName, { uri, name, mime }) {
      const bytes = readBytes(temporaryFiles, uri).slice();
      form.append(fieldName, new Blob([bytes], { type: mime }), name);
    },
  };
  return adapter;
}
