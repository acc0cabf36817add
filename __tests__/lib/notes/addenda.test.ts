import { createNetworkError } from '@/dev/standIns/network';

import { buildNoteItem } from '../../support/outboxItems';
import { createTestOrganisation, startPhone } from '../../support/phone';

test('an addendum waits while its note is retrying, then links', async () => {
  const organisation = await createTestOrganisation();
  const { device, services } = await startPhone(organisation);
  const note = buildNoteItem(organisation);
  const addendum = buildNoteItem(organisation, { body: 'More.', parentNoteId: note.recordId });
  const { intercept } = device.network;
  device.network.intercept = () => Promise.reject(createNetworkError());
  await services.submit(note);
  await services.syncEngine.sync();
  await services.submit({ ...addendum, dependsOn: note.recordId });

  device.network.intercept = intercept;
  await services.syncEngine.resume();

  const rows = await organisation.executeSql("SELECT * FROM notes WHERE body = 'More.'");
  expect(rows).toMatchObject([{ parent_note_id: note.recordId }]);
});
