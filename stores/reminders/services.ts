import type { CoreServices, FeatureServices } from '@/stores/coreServices';

export async function createReminderServices(_core: CoreServices): Promise<FeatureServices> {
  return { start: () => undefined, dispose: async () => undefined };
}
