import { DAY_MS } from '@/constants/durations';
import { TEST_PASSCODE } from '@/dev/testing/passcode';
import { createAppServices } from '@/stores/appServices';

import { buildNoteItem } from '../support/outboxItems';
import {
  createTestOrganisation,
  startPhone,
  type Phone,
  type TestOrganisation,
} from '../support/phone';
import { holdResponse } from '../support/responses';
import { getLock } from '../support/signIn';
import { waitUntil } from '../support/waitUntil';

const WRONG_PASSCODE = '000000';

let organisation: TestOrganisation;
let phone: Phone;

// These tests change nothing on the server that another of them reads.
beforeAll(async () => {
  organisation = await createTestOrganisation();
});

beforeEach(async () => {
  phone = await startPhone(organisation);
});

const getState = () => phone.app.session.getState();

async function listUserKeys(area = ''): Promise<string[]> {
  const prefix = `users/${organisation.userIds['priya.nair']}/${area}`;
  return (await phone.device.storage.listKeys()).filter((key) => key.startsWith(prefix));
}

/** Unlike `phone.restart`, it does not unlock. */
async function relaunch(): Promise<void> {
  await phone.stop();
  phone.app = createAppServices(phone.device, organisation.apiUrl);
  await getState().restore();
}

async function enterWrongPasscodes(count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await getLock(phone.app).unlockWithPasscode(WRONG_PASSCODE);
  }
}

async function queueNoteOffline(): Promise<string> {
  const item = buildNoteItem(organisation);
  phone.device.network.setConnected(false);
  await phone.services.submit(item);
  return item.recordId;
}

async function getAuthSessionId(): Promise<string> {
  return (await phone.services.apiClient.request('get', '/profile/auth-sessions', {})).currentId;
}

async function isRevoked(id: string): Promise<boolean> {
  const sql = 'SELECT id FROM auth_sessions WHERE id = :id AND revoked_at IS NOT NULL';
  return (await organisation.executeSql(sql, { id })).length > 0;
}

async function isNoteStored(id: string): Promise<boolean> {
  return (await organisation.executeSql('SELECT id FROM notes WHERE id = :id', { id })).length > 0;
}

describe('the passcode', () => {
  test('is needed at launch, and works offline', async () => {
    phone.device.network.setConnected(false);
    await relaunch();
    expect(getState().isLocked).toBe(true);

    await getLock(phone.app).unlockWithPasscode(TEST_PASSCODE);

    expect(getState().isLocked).toBe(false);
  });

  test('four wrong, a restart and one more force sign-in and clear the cache', async () => {
    await relaunch();
    await enterWrongPasscodes(4);
    await relaunch();

    await enterWrongPasscodes(1);

    expect(getState().session).toMatchObject({ status: 'signedOut', reason: 'too_many_attempts' });
    expect(await listUserKeys('cache/')).toEqual([]);
  });

  test('attempts that overlap are each counted', async () => {
    await relaunch();
    const { unlockWithPasscode } = getLock(phone.app);

    await Promise.all([unlockWithPasscode(WRONG_PASSCODE), unlockWithPasscode(WRONG_PASSCODE)]);

    expect(getLock(phone.app).attemptsLeft).toBe(3);
  });

  test('the correct one restores all five attempts', async () => {
    await relaunch();
    await enterWrongPasscodes(4);

    await getLock(phone.app).unlockWithPasscode(TEST_PASSCODE);
    await relaunch();

    expect(getLock(phone.app).attemptsLeft).toBe(5);
  });

  test('is not checked if the attempt cannot be stored', async () => {
    await relaunch();
    phone.device.secureStorage.isPhoneLocked = true;

    await expect(getLock(phone.app).unlockWithPasscode(TEST_PASSCODE)).rejects.toThrow();

    expect(getState().isLocked).toBe(true);
  });

  test('stays the same if its replacement cannot be stored', async () => {
    phone.device.secureStorage.isPhoneLocked = true;
    await expect(getLock(phone.app).setPasscode('739105')).rejects.toThrow();
    phone.device.secureStorage.isPhoneLocked = false;

    expect(await getLock(phone.app).verifyPasscode(TEST_PASSCODE)).toBe(true);
  });

  test('cannot be chosen by whoever opens the app after an unfinished sign-in', async () => {
    await getState().signOut();
    await getState().signIn(organisation.getCredentials('priya.nair'));

    await relaunch();

    expect(getState().session).toMatchObject({ status: 'signedOut', reason: 'passcode_missing' });
  });

  test('is not replaced by biometrics that the user has not turned on', async () => {
    phone.device.biometrics.setScenario('success');
    await relaunch();

    await getLock(phone.app).unlockWithBiometrics();

    expect(getState().isLocked).toBe(true);
  });
});

describe('a lockout', () => {
  test('leaves no key or token on the phone', async () => {
    await enterWrongPasscodes(5);

    await waitUntil(() => phone.device.secureStorage.listKeys().length === 0);
    expect(getState().session.status).toBe('signedOut');
  });

  test('keeps unsent notes from the next user, and sends them when their author returns', async () => {
    const noteIds = [await queueNoteOffline(), await queueNoteOffline()];
    await enterWrongPasscodes(5);
    await phone.stop();
    phone.device.network.setConnected(true);

    const otherUser = await startPhone(organisation, 'sam.taylor', phone.device);
    expect(otherUser.services.outbox.getState().items).toEqual([]);
    expect(await Promise.all(noteIds.map(isNoteStored))).toEqual([false, false]);
    await otherUser.app.session.getState().signOut();
    await otherUser.stop();

    await startPhone(organisation, 'priya.nair', phone.device);
    expect(await Promise.all(noteIds.map(isNoteStored))).toEqual([true, true]);
  });
});

describe('ended access', () => {
  test('a revoked sign-in wipes the cache at the next contact, and keeps unsent work', async () => {
    const id = await getAuthSessionId();
    await queueNoteOffline();
    await organisation.executeSql('UPDATE auth_sessions SET revoked_at = now() WHERE id = :id', {
      id,
    });

    phone.device.network.setConnected(true);
    await waitUntil(() => getState().session.status === 'signedOut');

    expect(await listUserKeys()).toEqual([expect.stringContaining('/outbox/')]);
  });

  test('a disabled account is wiped while the app is locked', async () => {
    const ownOrganisation = await createTestOrganisation();
    phone = await startPhone(ownOrganisation);
    await ownOrganisation.executeSql("UPDATE users SET status = 'disabled'");

    await relaunch();
    await waitUntil(() => getState().session.status === 'signedOut');

    expect(getState().session).toEqual({ status: 'signedOut', reason: 'account_disabled' });
    expect((await phone.device.storage.listKeys()).join()).not.toContain('users/');
  });

  test('a keychain that outlived a reinstall does not sign in', async () => {
    await phone.stop();
    await phone.device.storage.removeItems(await phone.device.storage.listKeys());

    await relaunch();

    expect(getState().session).toEqual({ status: 'signedOut' });
  });

  test('a keychain that cannot be read wipes nothing', async () => {
    phone.device.secureStorage.isPhoneLocked = true;
    await relaunch();
    expect(getState().session.status).toBe('unreadable');

    phone.device.secureStorage.isPhoneLocked = false;
    await getState().restore();

    expect(phone.services.records.getState().syncTime).not.toBeNull();
  });
});

describe('sign-out', () => {
  test('discards a pull that answers afterwards', async () => {
    const response = holdResponse(phone.device, '/sync/pull');
    const sync = phone.services.syncEngine.sync();
    await response.answered;

    await getState().signOut();
    response.release();
    await sync;

    expect(await listUserKeys()).toEqual([]);
  });

  test('offline, wipes at once and revokes the sign-in on reconnection', async () => {
    const id = await getAuthSessionId();
    await queueNoteOffline();

    await getState().signOut();
    expect(await listUserKeys()).toEqual([]);
    expect(phone.device.secureStorage.listKeys()).toEqual(['revocations']);

    await relaunch();
    phone.device.network.setConnected(true);
    await waitUntil(() => phone.device.secureStorage.listKeys().length === 0);
    expect(await isRevoked(id)).toBe(true);
  });

  describe('whose wipe fails', () => {
    beforeEach(async () => {
      phone.device.storage.onWrite = () => {
        throw new Error('Disk I/O error');
      };
      await getState().signOut();
    });

    test('is finished at the next launch', async () => {
      phone.device.storage.onWrite = () => undefined;

      await relaunch();

      expect(await listUserKeys()).toEqual([]);
    });

    test('never deletes work from a later sign-in', async () => {
      await getState().signIn(organisation.getCredentials('priya.nair'));
      await getLock(phone.app).setPasscode(TEST_PASSCODE);
      phone.device.storage.onWrite = () => undefined;
      await queueNoteOffline();

      await relaunch();

      expect(await listUserKeys('outbox/')).toHaveLength(1);
    });
  });
});

describe('without server contact', () => {
  beforeEach(() => phone.device.network.setConnected(false));

  test.each([
    [13.9, false],
    [14.1, true],
  ])('after %d days, hiding the records is %s', (dayCount, expected) => {
    phone.device.clock.advance(dayCount * DAY_MS);

    expect(getState().isLocked).toBe(expected);
  });

  test('setting the clock back does not show expired records', async () => {
    phone.device.clock.advance(15 * DAY_MS);
    phone.device.clock.changeDeviceTime(-15 * DAY_MS);

    await phone.restart();

    expect(getState().isLocked).toBe(true);
  });

  test('expired records return after a sync', async () => {
    phone.device.clock.advance(15 * DAY_MS);

    phone.device.network.setConnected(true);
    await phone.services.syncEngine.resume();

    expect(getState().isLocked).toBe(false);
  });
});
