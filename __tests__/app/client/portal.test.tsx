import { act, screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/durations';
import type { FakeDevice } from '@/dev/standIns';

import {
  createTestOrganisation,
  enterText,
  press,
  renderApp,
  restartApp,
  type TestOrganisation,
} from '../../support/renderApp';

let organisation: TestOrganisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

async function openAppOffline(): Promise<void> {
  const device = await renderApp(organisation, 'maggie.chen');
  await act(() => device.network.setConnected(false));
  await restartApp(organisation, device);
}

async function openRequestSheet(): Promise<void> {
  await press(/(?<!To)day \d+ \w+.*with Sam/);
  await press('Request a change');
}

async function openProfileRow(name: RegExp): Promise<void> {
  await press('Profile', 'tab');
  await press(name);
}

function listContactNames(): Promise<{ name: string }[]> {
  return organisation.executeSql(
    'SELECT name FROM emergency_contacts WHERE client_id = :id AND deleted_at IS NULL ORDER BY priority',
    { id: organisation.clientIds.maggie },
  );
}

async function endHenrysLink(device: FakeDevice): Promise<void> {
  await organisation.executeSql(
    "UPDATE client_links SET end_date = '2020-01-01' WHERE client_id = :id",
    { id: organisation.clientIds.henry },
  );
  await act(() => device.network.setConnected(false));
  await act(() => device.network.setConnected(true));
}

async function notifyOfMaggiesDocument(): Promise<void> {
  await organisation.executeSql(
    `INSERT INTO notifications (org_id, id, user_id, kind, record_id, client_id, created_at)
     SELECT org_id, gen_random_uuid(), :userId, 'document_published', id, client_id, now()
     FROM documents WHERE client_id = :clientId AND kind = 'care_plan'`,
    { userId: organisation.userIds['grace.chen'], clientId: organisation.clientIds.maggie },
  );
}

describe('Home', () => {
  test('says that the worker has arrived after their clock-in', async () => {
    await organisation.executeSql("UPDATE shifts SET status = 'in_progress' WHERE id = :id", {
      id: organisation.shiftIds.next,
    });

    await renderApp(organisation, 'maggie.chen');

    expect(await screen.findByText('Priya has arrived')).toBeOnTheScreen();
  });

  test('offers a call to the provider when the worker is late', async () => {
    await organisation.updateShift(organisation.shiftIds.next, {
      start_at: new Date(Date.now() - 20 * MINUTE_MS).toISOString(),
    });
    const device = await renderApp(organisation, 'maggie.chen');
    const callPhone = jest.spyOn(device.device, 'callPhone');

    await press('Call 0491 570 006');

    expect(callPhone).toHaveBeenCalledWith('+61491570006');
  });

  test('opens offline with visits, funding and their age', async () => {
    await openAppOffline();

    expect(await screen.findByText(/Last updated: Today/)).toBeOnTheScreen();
    expect(screen.getByText('Priya is coming')).toBeOnTheScreen();
    expect(screen.getByText('Community is overspent by $250.00')).toBeOnTheScreen();
  });
});

describe('change requests', () => {
  test('cancelling inside the notice period warns of a fee', async () => {
    await renderApp(organisation, 'maggie.chen');
    await openRequestSheet();

    await press('Cancel it', 'radio');

    expect(screen.getByText(/less than 7 days before a visit/)).toBeOnTheScreen();
  });

  test('the form says that it needs the internet before anything is typed', async () => {
    await openAppOffline();

    await openRequestSheet();

    expect(await screen.findByText(/You need the internet to send this/)).toBeOnTheScreen();
  });

  test('an hour from the 24-hour clock selects pm', async () => {
    await renderApp(organisation, 'maggie.chen');
    await openRequestSheet();
    await press('Move it', 'radio');

    await enterText(/Hour$/, '14');

    expect(screen.getByRole('radio', { name: 'pm' })).toBeChecked();
  });

  test('a request made offline says so and keeps its reason', async () => {
    const device = await renderApp(organisation, 'maggie.chen');
    await openRequestSheet();
    await press('Something else', 'radio');
    await enterText('Reason', 'Could Priya come instead?');
    await act(() => device.network.setConnected(false));

    await press('Send request');

    expect(await screen.findByText(/This needs the internet/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Could Priya come instead?')).toBeOnTheScreen();
  });

  test('a pending request can be withdrawn', async () => {
    await renderApp(organisation, 'maggie.chen');
    await press('Visits', 'tab');
    await press(/Change pending/);

    await press('Withdraw request');
    await press('Yes, withdraw it');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  test('an approval says that its time is the one first booked', async () => {
    await organisation.executeSql(
      `INSERT INTO notifications (org_id, id, user_id, kind, event_at, created_at)
       SELECT org_id, gen_random_uuid(), id, 'change_request_approved', now(), now()
       FROM users WHERE username = 'maggie.chen'`,
    );
    await renderApp(organisation, 'maggie.chen');

    await press(/^Notifications/);

    expect(await screen.findByText(/^First booked for: Today/)).toBeOnTheScreen();
  });

  test('a coordinator declines with a note', async () => {
    await renderApp(organisation, 'dana.wright');
    await press(/^Team/, 'tab');
    await press(/Margaret Chen.*Move/);
    await press('Decline');
    await enterText('Note', 'Sam is away that afternoon.');

    await press('Decline and notify');

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
  });

  test('a coordinator cannot approve a request whose visit has changed', async () => {
    await organisation.updateShift(organisation.shiftIds['maggie+6'] ?? '', {
      cancelled_at: new Date().toISOString(),
    });
    await renderApp(organisation, 'dana.wright');
    await press(/^Team/, 'tab');

    await press(/Margaret Chen.*Move/);

    expect(await screen.findByText(/The visit has changed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });
});

test('a coordinator acknowledges feedback from the Team tab', async () => {
  await renderApp(organisation, 'dana.wright');
  await press(/^Team/, 'tab');
  await press(/Grace Chen.*Compliment/);
  await press('Acknowledge');

  await press('Acknowledge and notify');

  expect(await screen.findByText('Seen')).toBeOnTheScreen();
});

test('funding from a period that has ended is not called remaining', async () => {
  await renderApp(organisation, 'maggie.chen');
  await press('My plan', 'tab');

  await press('Show past funding');

  expect(await screen.findByText('Not spent')).toBeOnTheScreen();
});

describe('a statement that is not on the phone', () => {
  test('says nothing of the internet while there is a connection', async () => {
    await renderApp(organisation, 'maggie.chen');

    await press('My plan', 'tab');

    await screen.findByText('Monthly statement');
    expect(screen.queryByText(/Needs internet/)).toBeNull();
  });

  test('says that it needs the internet while offline', async () => {
    await openAppOffline();

    await press('My plan', 'tab');

    expect(await screen.findByText(/Needs internet/)).toBeOnTheScreen();
  });
});

describe('nominee', () => {
  test('has the tabs that the selected client’s link permits', async () => {
    await renderApp(organisation, 'grace.chen');
    expect(screen.getByText(/for Henry Chen$/i)).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'My plan' })).toBeNull();

    await press('Switch');
    await press('Maggie Chen', 'radio');

    expect(await screen.findByRole('tab', { name: 'My plan' })).toBeOnTheScreen();
  });

  test('is told whom a thread is for, whoever is selected', async () => {
    await renderApp(organisation, 'grace.chen');

    await press(/^Messages/, 'tab');
    await press(/^Maggie’s team/);

    expect(await screen.findByText(/for Maggie Chen$/i)).toBeOnTheScreen();
  });

  test('is told whom a notification is about', async () => {
    await notifyOfMaggiesDocument();
    await renderApp(organisation, 'grace.chen');

    await press(/^Notifications/);

    expect(await screen.findByText('For Maggie Chen')).toBeOnTheScreen();
  });

  test('is told whose document is open, whoever is selected', async () => {
    await notifyOfMaggiesDocument();
    await renderApp(organisation, 'grace.chen');

    await press(/^Notifications/);
    await press(/^New document/);

    await screen.findByRole('heading', { name: 'Care plan' });
    expect(screen.getByText(/for Maggie Chen$/i)).toBeOnTheScreen();
  });

  test('cannot send feedback about one client under another, when a link ends', async () => {
    const device = await renderApp(organisation, 'grace.chen');
    await openProfileRow(/Feedback and complaints/);
    await press('Give feedback');

    await endHenrysLink(device);

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });

  test('loses a client at the next sync after the link ends', async () => {
    const device = await renderApp(organisation, 'grace.chen');

    await endHenrysLink(device);

    expect(await screen.findByText(/for Maggie Chen$/i)).toBeOnTheScreen();
    expect(screen.queryByText(/Henry/)).toBeNull();
  });
});

describe('Profile', () => {
  test('an emergency contact can be moved up', async () => {
    await renderApp(organisation, 'maggie.chen');
    await openProfileRow(/Emergency contacts/);

    await press('Move up Bev Morris');

    await screen.findByRole('button', { name: 'Move up Grace Chen' });
    expect(await listContactNames()).toEqual([{ name: 'Bev Morris' }, { name: 'Grace Chen' }]);
  });

  test('a new emergency contact is called last', async () => {
    await renderApp(organisation, 'maggie.chen');
    await openProfileRow(/Emergency contacts/);
    await press('Add a contact');
    await enterText('Name', 'Linh Tran');
    await enterText('Relationship', 'Friend');
    await enterText('Phone', '0491570157');

    await press('Save');

    await waitFor(async () => expect((await listContactNames())[2]).toEqual({ name: 'Linh Tran' }));
  });

  test('an emergency contact is deleted after confirmation', async () => {
    await renderApp(organisation, 'maggie.chen');
    await openProfileRow(/Emergency contacts/);
    await press('Edit Bev Morris');

    await press('Delete contact');
    await press('Delete');

    await waitFor(async () => expect(await listContactNames()).toEqual([{ name: 'Grace Chen' }]));
  });

  test('a changed phone number shows on Profile', async () => {
    await renderApp(organisation, 'maggie.chen');
    await openProfileRow(/^Contact details/);
    await enterText('Phone', '0491570313');

    await press('Save');

    expect(await screen.findByText('0491 570 313')).toBeOnTheScreen();
  });

  test('a phone number that the server refuses is marked at its field', async () => {
    await renderApp(organisation, 'maggie.chen');
    await openProfileRow(/Emergency contacts/);
    await press('Edit Bev Morris');
    await enterText('Phone', '9555 1234');

    await press('Save');

    expect(await screen.findByText(/A landline needs its area code/)).toBeOnTheScreen();
  });

  test('a complaint reaches the provider', async () => {
    await renderApp(organisation, 'maggie.chen');
    await openProfileRow(/Feedback and complaints/);
    await press('Give feedback');
    await press(/^Complaint/, 'radio');
    await enterText('What would you like to tell us?', 'Nobody rang me back.');

    await press('Send feedback');

    await waitFor(async () =>
      expect(
        await organisation.executeSql("SELECT body FROM feedback WHERE kind = 'complaint'"),
      ).toEqual([{ body: 'Nobody rang me back.' }]),
    );
  });
});
