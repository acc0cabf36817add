import type { MediaPickerAdapter } from '@/lib/adapters/mediaPicker';

export function createNativeMediaPickerAdapter(): MediaPickerAdapter {
  return {};
}
