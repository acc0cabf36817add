import { createTestOrganisation } from '../dev/testing/testOrganisation';
import { expect, getButton, getText, setLocation, test } from './support';

const SELECT_SHIFT = 'SELECT status, location_flag, clock_in_distance_m FROM shifts WHERE id = :id';

test('clocking in 120 m from the site starts the shift', async ({ openApp, organisation }) => {
  const page = await openApp();

  await getButton(page, 'Open shift').click();
  await getButton(page, 'Clock in').click();

  await expect(getText(page, 'In progress')).toBeVisible();
  await expect
    .poll(() => organisation.executeSql(SELECT_SHIFT, { id: organisation.shiftIds.next }))
    .toEqual([{ status: 'in_progress', location_flag: 'ok', clock_in_distance_m: 120 }]);
});

test('clocking in 800 m from the site asks for a reason', async ({ openApp, organisation }) => {
  const page = await openApp();
  await setLocation(page, '800 m away');

  await getButton(page, 'Open shift').click();
  await getButton(page, 'Clock in').click();
  await page.getByRole('radio', { name: 'We are meeting somewhere else' }).click();
  await getButton(page, 'Clock in').click();

  await expect
    .poll(() => organisation.executeSql(SELECT_SHIFT, { id: organisation.shiftIds.next }))
    .toEqual([{ status: 'in_progress', location_flag: 'outside', clock_in_distance_m: 800 }]);
});

test('a shift in 2 hours cannot be clocked in to yet', async ({ openApp }) => {
  const page = await openApp();

  await getButton(page, /Luca Bianchi/).click();

  await expect(getButton(page, 'Clock in')).toBeDisabled();
  await expect(getText(page, /You can clock in from/)).toBeVisible();
});

test('a client of another organisation is not found', async ({ request, organisation }) => {
  const otherOrganisation = await createTestOrganisation();
  const login = await request.post(`${organisation.apiUrl}/auth/login`, {
    data: organisation.getCredentials('dana.wright'),
  });

  const response = await request.get(
    `${organisation.apiUrl}/clients/${otherOrganisation.clientIds.maggie}`,
    { headers: { Authorization: `Bearer ${(await login.json()).accessToken}` } },
  );

  expect(response.status()).toBe(404);
});
