import { createFakeDevice, type FakeDevice } from '@/dev/standIns';
import type { DemoUsername, TestOrganisation } from '@/dev/testing/testOrganisation';
import { createAppServices, type AppServices } from '@/stores/appServices';
import type { UserServices } from '@/stores/userServices';

import { addCleanup } from './cleanups';
import { resumeSession, signIn } from './signIn';

export { createTestOrganisation, type TestOrganisation } from '@/dev/testing/testOrganisation';

/** The app without its screens. */
export interface Phone {
  device: FakeDevice;
  app: AppServices;
  /** Throws while nobody is signed in. */
  readonly services: UserServices;
  /** Ends the app and launches it again on the same device. */
  restart(): Promise<void>;
  stop(): Promise<void>;
}

/** Signs in and waits for the first sync. */
export async function startPhone(
  organisation: TestOrganisation,
  username: DemoUsername = 'priya.nair',
  device: FakeDevice = createFakeDevice(),
): Promise<Phone> {
  const phone: Phone = {
    device,
    app: createAppServices(device, organisation.apiUrl),
    get services() {
      const { session } = phone.app.session.getState();
      if (session.status !== 'signedIn') throw new Error(`Session status is ${session.status}`);
      return session.services;
    },
    async restart() {
      await phone.stop();
      phone.app = createAppServices(device, organisation.apiUrl);
      await resumeSession(phone.app);
    },
    stop: () => phone.app.session.getState().dispose(),
  };
  addCleanup(phone.stop);
  await signIn(phone.app, organisation.getCredentials(username));
  await phone.services.syncEngine.sync();
  return phone;
}
