import { waitFor } from '@testing-library/react-native';

import type { TestOrganisation } from '@/dev/testing/testOrganisation';

/** Waits until `sql` gives exactly `expectedRows`. `:shiftId` is the worker's next shift. */
export async function expectRows(
  organisation: TestOrganisation,
  sql: string,
  expectedRows: object[],
): Promise<void> {
  const parameters = { shiftId: organisation.shiftIds.next };
  await waitFor(async () =>
    expect(await organisation.executeSql(sql, parameters)).toEqual(expectedRows),
  );
}
