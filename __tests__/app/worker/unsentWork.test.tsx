import { screen } from '@testing-library/react-native';

import { INITIAL_ANSWERS } from '@/lib/clockOut/answers';
import type { UserServices } from '@/stores/userServices';

import { buildNoteItem } from '../../support/outboxItems';
import { startPhone } from '../../support/phone';
import {
  createTestOrganisation,
  launchApp,
  press,
  type TestOrganisation,
} from '../../support/renderApp';
import { openTabs } from '../../support/signInScreens';

let organisation: TestOrganisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

/** Opens the Sync screen after `addWork` has run. */
async function openSyncScreen(addWork: (services: UserServices) => Promise<unknown>) {
  const phone = await startPhone(organisation);
  await addWork(phone.services);
  await phone.services.syncEngine.sync();
  await phone.stop();
  await launchApp(organisation, phone.device);
  await openTabs();
  await press(/^(Synced|1 not sent)/);
}

function saveDraft({ drafts }: UserServices, kind: string, data: unknown): Promise<void> {
  const updatedAt = new Date().toISOString();
  return drafts.getState().save({ id: crypto.randomUUID(), kind, updatedAt, data });
}

const saveMessageDraft = (services: UserServices) =>
  saveDraft(services, 'message', { conversationId: crypto.randomUUID(), body: 'Running late' });

test('a message draft for a removed conversation shows its text', async () => {
  await openSyncScreen(saveMessageDraft);

  expect(await screen.findByText('Running late')).toBeOnTheScreen();
  expect(screen.queryByText('Everything is sent')).toBeNull();
});

test('clock-out answers for a removed shift show their text', async () => {
  const answers = { ...INITIAL_ANSWERS, taskReasons: { '0:Laundry': 'The machine is broken' } };

  await openSyncScreen((services) =>
    saveDraft(services, 'shift_confirmation', { shiftId: crypto.randomUUID(), answers }),
  );

  expect(await screen.findByText('The machine is broken')).toBeOnTheScreen();
});

test('a draft is deleted once that is confirmed', async () => {
  await openSyncScreen(saveMessageDraft);

  void press('Delete');
  await press('Delete for good');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('a photo whose draft is gone is listed', async () => {
  const draft = { draftId: crypto.randomUUID(), target: { conversationId: crypto.randomUUID() } };

  await openSyncScreen(({ media }) =>
    media.pick('camera', draft, { maxCount: 1, photosOnly: true }),
  );

  expect(await screen.findByText('Photos and files')).toBeOnTheScreen();
});

test('an addendum to a refused note says that it is waiting', async () => {
  const note = buildNoteItem(organisation, { body: ' ' });
  const addendum = buildNoteItem(organisation, { parentNoteId: note.recordId });

  await openSyncScreen(async ({ submit }) => {
    await submit(note);
    await submit({ ...addendum, dependsOn: note.recordId });
  });

  expect(await screen.findByText(/^This will send after/)).toBeOnTheScreen();
});
