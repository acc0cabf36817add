import type { FileAdapter } from '@/lib/adapters/files';

const CACHE_NAME = 'document-directory';

const openDirectory = (): Promise<Cache> => caches.open(CACHE_NAME);

async function listPaths(directoryPath: string): Promise<string[]> {
  const requests = await (await openDirectory()).keys();
  return requests
    .map((request) => new URL(request.url).pathname.slice(1))
    .filter((path) => path.startsWith(`${directoryPath}/`));
}

async function deleteFile(path: string): Promise<void> {
  await (await openDirectory()).delete(`/${path}`);
}

/** Keeps files in the Cache API, because localStorage holds only a few photos. */
export function createBrowserFileAdapter(): FileAdapter {
  return {
    writeFile: async (path, bytes) =>
      (await openDirectory()).put(`/${path}`, new Response(bytes.slice())),
    async readFile(path) {
      const response = await (await openDirectory()).match(`/${path}`);
      if (!response) throw new Error(`File does not exist: path=${path}`);
      return new Uint8Array(await response.arrayBuffer());
    },
    listFileNames: async (directoryPath) =>
      (await listPaths(directoryPath)).map((path) => path.slice(directoryPath.length + 1)),
    deleteFile,
    async deleteDirectory(path) {
      await Promise.all((await listPaths(path)).map(deleteFile));
    },

    writeTemporaryFile: async (_name, mime, bytes) =>
      URL.createObjectURL(new Blob([bytes.slice()], { type: mime })),
    readTemporaryFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    // Object URLs end with the page.
    deleteAllTemporaryFiles: async () => undefined,
    async appendFormFile(form, fieldName, { uri, name }) {
      form.append(fieldName, await (await fetch(uri)).blob(), name);
    },
  };
}
