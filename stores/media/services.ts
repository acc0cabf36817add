import type { CoreServices, FeatureServices } from '@/stores/coreServices';

export async function createMediaServices(_core: CoreServices): Promise<FeatureServices> {
  return { start: () => undefined, dispose: async () => undefined };
}
