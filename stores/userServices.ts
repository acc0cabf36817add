import { createCoreServices, type CoreServices, type CoreServicesOptions } from './coreServices';
import { createMediaServices } from './media/services';
import { createMessageServices } from './messages/services';
import { createPortalServices } from './portal/services';
import { createReminderServices } from './reminders/services';

export interface UserServices extends CoreServices {
  media: Awaited<ReturnType<typeof createMediaServices>>;
  messages: Awaited<ReturnType<typeof createMessageServices>>;
  reminders: Awaited<ReturnType<typeof createReminderServices>>;
  portal: Awaited<ReturnType<typeof createPortalServices>>;
}

/** Builds everything that belongs to one signed-in user. Nothing runs until `start`. */
export async function createUserServices(options: CoreServicesOptions): Promise<UserServices> {
  const core = await createCoreServices(options);
  const features = {
    media: await createMediaServices(core),
    messages: await createMessageServices(core),
    reminders: await createReminderServices(core),
    portal: await createPortalServices(core),
  };
  const allServices = [...Object.values(features), core];

  return {
    ...core,
    ...features,
    start: () => allServices.forEach((services) => services.start()),
    async dispose() {
      await Promise.allSettled(allServices.map((services) => services.dispose()));
    },
  };
}
