import { expect, getButton, getText, setConnected, test } from './support';
import { fillField, submitNote } from './support/notes';

test('offline work on a reassigned shift is stored, and a coordinator reviews it', async ({
  openApp,
  organisation,
}) => {
  const { shiftIds, userIds } = organisation;
  const [worker, coordinator] = await Promise.all([openApp('priya.nair'), openApp('dana.wright')]);
  await coordinator.getByRole('tab', { name: 'Team' }).click();
  await setConnected(worker, false);
  await getButton(worker, 'Open shift').click();
  await getButton(worker, 'Clock in').click();
  await organisation.updateShift(shiftIds.next, { worker_id: userIds['sam.taylor'] });
  await getButton(worker, 'Note').click();
  await fillField(worker, /^How did it go/, 'We borrowed three books.');
  await submitNote(worker);
  await getButton(worker, 'Clock out').click();
  await getButton(worker, 'Yes, clock out').click();
  await expect(getText(worker, 'Was Maggie there?')).toBeVisible();

  await setConnected(worker, true);

  await getButton(
    coordinator,
    /Worked after a roster change.*Priya Nair with Margaret Chen/,
  ).click();
  await expect(getText(coordinator, 'Priya clocked in')).toBeVisible();
  await expect(getText(coordinator, 'Priya clocked out')).toBeVisible();
  await getButton(coordinator, 'Accept').click();
  await expect
    .poll(() =>
      organisation.executeSql(
        'SELECT status, body FROM shift_reviews JOIN notes USING (shift_id) WHERE shift_id = :id',
        { id: shiftIds.next },
      ),
    )
    .toEqual([{ status: 'accepted', body: 'We borrowed three books.' }]);
});
