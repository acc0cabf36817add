import type { CoreServices, FeatureServices } from '@/stores/coreServices';

export async function createMessageServices(_core: CoreServices): Promise<FeatureServices> {
  return { start: () => undefined, dispose: async () => undefined };
}
