/** What a fake device keeps across a restart: localStorage in the preview, a Map in tests. */
export interface DeviceMemory {
  listKeys(): string[];
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export function createDeviceMemory(): DeviceMemory {
  const values = new Map<string, string>();
  return {
    listKeys: () => [...values.keys()],
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

/** Returns the part of `memory` whose keys start with `prefix`. */
export function createMemoryPartition(memory: DeviceMemory, prefix: string): DeviceMemory {
  return {
    listKeys: () =>
      memory
        .listKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    getItem: (key) => memory.getItem(prefix + key),
    setItem: (key, value) => memory.setItem(prefix + key, value),
    removeItem: (key) => memory.removeItem(prefix + key),
  };
}
