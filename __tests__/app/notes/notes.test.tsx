import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeDevice } from '@/dev/standIns';

import {
  createTestOrganisation,
  enterText,
  press,
  renderApp,
  restartApp,
  type TestOrganisation,
} from '../../support/renderApp';
import { expectRows } from '../../support/rows';

const BODY_LABEL = 'How did it go with Maggie?';
const BODY = 'Bà Nguyễn ăn hết · أكل جيداً · 👩🏽‍🦽';

let organisation: TestOrganisation;
let device: FakeDevice;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

const expectNewNotes = (expectedRows: object[]) =>
  expectRows(
    organisation,
    "SELECT * FROM notes WHERE payload_hash <> 'demo' ORDER BY submitted_at",
    expectedRows.map((row) => expect.objectContaining(row)),
  );

const setConnected = (isConnected: boolean) => act(() => device.network.setConnected(isConnected));

async function writeNote(): Promise<void> {
  await press('Add');
  await press(/^Note/);
  await enterText(BODY_LABEL, BODY);
}

async function writeIncident(severity: string): Promise<void> {
  await press('Add');
  await press(/^Incident/);
  await enterText('What happened to Maggie?', 'Maggie slipped.');
  await press(severity, 'radio');
  await press(/^Category/);
  await press('Fall', 'radio');
  await enterText('What did you do straight away?', 'First aid');
  await press('No', 'radio');
}

async function submit(): Promise<void> {
  await press('Review and submit');
  await press('Submit');
}

describe('a worker', () => {
  beforeEach(async () => {
    device = await renderApp(organisation);
  });

  test('a draft survives a restart, and is stored unchanged with its goal and shift', async () => {
    await writeNote();
    await press('Cook one meal a day', 'checkbox');
    await screen.findByText(/^Draft saved/);
    await restartApp(organisation, device);

    await press(/^Progress note.*Maggie Chen/);
    await submit();

    await expectNewNotes([
      { body: BODY, goals: ['Cook one meal a day'], shift_id: organisation.shiftIds.next },
    ]);
  });

  test('a draft that is moved to another client leaves its goal and shift behind', async () => {
    await writeNote();
    await press('Cook one meal a day', 'checkbox');

    await press(/^Client/);
    await press('Luca Bianchi', 'radio');
    await submit();

    await expectNewNotes([{ client_id: organisation.clientIds.luca, goals: [], shift_id: null }]);
  });

  test('a draft with a photo keeps its client', async () => {
    await writeNote();

    await press('Add a photo or file');
    await press(/^Take a photo/);

    await screen.findByRole('button', { name: 'Remove photo 1' });
    expect(screen.queryByRole('button', { name: /^Client/ })).toBeNull();
  });

  test('three taps on Submit store one note', async () => {
    await writeNote();
    await press('Review and submit');
    const button = await screen.findByRole('button', { name: 'Submit' });

    await act(() => Promise.all([1, 2, 3].map(() => button.props.onClick({}))));

    await expectNewNotes([{ body: BODY }]);
  });

  test('with full storage, Submit says that the note is not saved and keeps its text', async () => {
    await writeNote();
    device.storage.isFull = true;

    await submit();

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    await press('Edit');
    expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue(BODY);
  });

  test('leaving a draft that could not be saved asks first', async () => {
    device.storage.isFull = true;
    await writeNote();
    await screen.findByText(/^Draft not saved/);

    await press('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('a discarded draft leaves Today', async () => {
    await writeNote();

    await press('Delete this draft');
    await press('Delete draft');

    await screen.findByRole('button', { name: 'Open shift' });
    expect(screen.queryByText('Drafts')).toBeNull();
  });

  test('a refused note can be edited as a new draft', async () => {
    await writeNote();
    device.network.intercept = (config, send) =>
      send({ ...config, data: config.data?.replace('"progress"', '"unknown"') });
    await submit();
    await press('See what to do');
    await press('Open');

    await press('Edit as a new draft');

    expect(await screen.findByLabelText(BODY_LABEL)).toHaveDisplayValue(BODY);
  });

  test('an incident submitted offline offers the on-call number', async () => {
    await setConnected(false);
    await writeIncident('High');
    await submit();
    await screen.findByText(/^Nobody has been told yet/);

    await press('Call the on-call number, 0491 570 006');

    expect(device.device.openedTargets).toEqual(['call +61491570006']);
  });

  test('an addendum that raises the severity alerts the coordinator', async () => {
    await writeIncident('Low');
    await submit();

    await press('Add addendum');
    await enterText('What do you need to add or correct?', 'Her wrist is broken.');
    await press(/^Update the incident/, 'switch');
    await press('Critical', 'radio');
    await submit();

    await expectRows(
      organisation,
      "SELECT user_id FROM notifications WHERE kind = 'incident_reported'",
      [{ user_id: organisation.userIds['dana.wright'] }],
    );
  });

  test('the handover shows another worker’s incident summary', async () => {
    await press('Open shift');

    expect(await screen.findByText(/The back door mat is in the laundry/)).toBeOnTheScreen();
  });
});

describe('a worker with no shift due', () => {
  beforeEach(async () => {
    await organisation.updateShift(organisation.shiftIds.next, { worker_id: null });
    device = await renderApp(organisation);
  });

  test('an incident report opens in two taps', async () => {
    await press('Add');
    await press(/^Incident/);

    expect(await screen.findByLabelText('What happened?')).toBeOnTheScreen();
  });

  test('a note without a client cannot be reviewed', async () => {
    await press('Add');
    await press(/^Note/);
    await enterText('How did it go?', BODY);

    await press('Review and submit');

    expect(await screen.findByText('Choose who this is about.')).toBeOnTheScreen();
  });

  test('a client chosen in the editor is kept with the shift that has just finished', async () => {
    await press('Add');
    await press(/^Note/);
    await enterText('How did it go?', BODY);
    await press(/^Client/);
    await press('Tom Okafor', 'radio');
    await press('Back');

    await press(/^Progress note.*Tom Okafor/);
    await submit();

    await expectNewNotes([
      { client_id: organisation.clientIds.tom, shift_id: organisation.shiftIds.finished },
    ]);
  });

  test('a form asks for its client', async () => {
    await press('Add');
    await press(/^Form/);

    await press('Luca Bianchi', 'radio');

    expect(await screen.findByText('For Luca Bianchi')).toBeOnTheScreen();
  });
});

describe('a coordinator', () => {
  beforeEach(async () => {
    device = await renderApp(organisation, 'dana.wright');
    await press(/^Team/, 'tab');
  });

  test('a note can be written for a team client who is not on their roster', async () => {
    await press('Add');
    await press(/^Note/);
    await press(/^Client/);
    await press('Luca Bianchi', 'radio');

    await enterText('How did it go with Luca?', BODY);
    await submit();

    await expectNewNotes([{ client_id: organisation.clientIds.luca }]);
  });

  test('an incident review leads to the client’s emergency contacts', async () => {
    await press('Review incident');

    await press(/^Client record/);

    expect(await screen.findByText('Emergency contacts')).toBeOnTheScreen();
  });

  test('classifying an incident shows its deadline', async () => {
    await press('Review incident');

    await press(/^Classify/);
    await press('Aged care (SIRS)', 'radio');
    await press('Neglect', 'radio');
    await press('Priority 2', 'radio');
    await press('Add scheme');

    expect(await screen.findByText('29 days left')).toBeOnTheScreen();
  });

  test('an incident closes once each notice is recorded', async () => {
    await press('Review incident');
    for (const kind of ['First notice', 'Full report']) {
      await press(`Record notice: ${kind}`);
      await press('Save');
    }

    await press('Close incident');
    await enterText('Outcome', 'The plan was reviewed.');
    await press('Save and close');

    expect(await screen.findByText(/^Closed by Dana Wright/)).toBeOnTheScreen();
  });

  test('a decision made offline says that it needs a connection', async () => {
    await press('Review incident');
    await press('Record notice: First notice');
    await setConnected(false);

    await press('Save');

    expect(await screen.findByText(/^This needs the internet/)).toBeOnTheScreen();
  });

  test('a note found by search can be retracted with a reason', async () => {
    await press('Notes', 'radio');
    await enterText('Search notes', 'chilli');
    await waitFor(() => expect(screen.getAllByText(/chilli/)).toHaveLength(2));
    await waitFor(() => expect(screen.queryByText(/seizure/)).toBeNull());

    await press(/Henry Chen.*Yesterday/);
    await press('Retract this note');
    await enterText('Reason', 'This is about Tom.');
    await press('Retract note');

    await expectRows(organisation, 'SELECT reason FROM note_retractions', [
      { reason: 'This is about Tom.' },
    ]);
  });
});
