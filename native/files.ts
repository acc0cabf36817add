import type { FileAdapter } from '@/lib/adapters/files';

export function createNativeFileAdapter(): FileAdapter {
  return {};
}
