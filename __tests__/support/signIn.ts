import type { AppServices } from '@/stores/appServices';

type Credentials = { orgCode: string; username: string; password: string };

/** Takes a signed-out app to its signed-in state, without screens. */
export async function signIn(app: AppServices, credentials: Credentials): Promise<void> {
  await app.session.getState().restore();
  await app.session.getState().signIn(credentials);
}

/** Takes a newly launched app to its signed-in state, without screens. */
export async function resumeSession(app: AppServices): Promise<void> {
  await app.session.getState().restore();
}
