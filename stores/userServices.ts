import { createCoreServices, type CoreServices, type CoreServicesOptions } from './coreServices';
import { createDraftActions, type DraftActions } from './draftActions';
import { createMediaServices, type MediaServices } from './media/services';
import { createMessageServices, type MessageServices } from './messages/services';
import { createPortalServices, type PortalServices } from './portal/services';
import { createReminderServices, type ReminderServices } from './reminders/services';
import { createShiftServices, type ShiftServices } from './shifts/services';

export interface UserServices extends CoreServices, DraftActions {
  media: MediaServices;
  messages: MessageServices;
  reminders: ReminderServices;
  shifts: ShiftServices;
  portal: PortalServices;
}

/** Builds everything that belongs to one signed-in user. Nothing runs until `start`. */
export async function createUserServices(options: CoreServicesOptions): Promise<UserServices> {
  const core = await createCoreServices(options);
  const features = {
    media: await createMediaServices(core),
    messages: createMessageServices(core),
    reminders: createReminderServices(core),
    shifts: createShiftServices(core),
    portal: await createPortalServices(core),
  };
  const allServices = [...Object.values(features), core];

  return {
    ...core,
    ...features,
    ...createDraftActions(core, features.media.uploads),
    start: () => allServices.forEach((services) => services.start()),
    async dispose() {
      await Promise.allSettled(allServices.map((services) => services.dispose()));
    },
  };
}
