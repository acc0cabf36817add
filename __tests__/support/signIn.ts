import { TEST_PASSCODE } from '@/dev/testing/passcode';
import type { AppServices } from '@/stores/appServices';
import type { LockState } from '@/stores/lock';

type Credentials = { orgCode: string; username: string; password: string };

export function getLock(app: AppServices): LockState {
  const { session } = app.session.getState();
  if (session.status !== 'signedIn') throw new Error(`Session status is ${session.status}`);
  return session.lock.getState();
}

/** Takes a signed-out app to its signed-in, unlocked state, without screens. */
export async function signIn(app: AppServices, credentials: Credentials): Promise<void> {
  await app.session.getState().restore();
  await app.session.getState().signIn(credentials);
  await getLock(app).setPasscode(TEST_PASSCODE);
  getLock(app).finishSetup();
}

/** Launches the app without screens, and unlocks it if someone is signed in. */
export async function resumeSession(app: AppServices): Promise<void> {
  await app.session.getState().restore();
  const { session } = app.session.getState();
  if (session.status === 'signedIn')
    await session.lock.getState().unlockWithPasscode(TEST_PASSCODE);
}
