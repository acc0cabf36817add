import { createI18n } from '@/lib/i18n';
import { buildNotePayload, convertPayloadToDraft } from '@/lib/notes/draft';
import { createNoteValues, createSubmissionSchema, type NoteValues } from '@/lib/notes/noteForm';

const NOW = '2027-01-11T00:00:00.000Z';
const INCIDENT: NoteValues = {
  ...createNoteValues('incident', 'shift', NOW),
  body: 'Maggie slipped.',
  category: 'fall',
  severity: 'high',
  reportable: false,
  immediateAction: 'First aid',
  witnesses: 'Bev',
};

function buildDraft(values: NoteValues, parentNoteId: string | null = null) {
  return { clientId: 'maggie', clientName: 'Maggie Chen', parentNoteId, createdAt: NOW, values };
}

function listInvalidFields(values: NoteValues, isAddendum = false) {
  const schema = createSubmissionSchema(createI18n().t, isAddendum, () => Date.parse(NOW));
  return schema.safeParse(values).error?.issues.map(({ path }) => path[0]) ?? [];
}

test('a blank incident lacks five answers', () => {
  expect(listInvalidFields(createNoteValues('incident', null, NOW))).toEqual([
    'body',
    'severity',
    'category',
    'reportable',
    'immediateAction',
  ]);
});

test('an addendum to an incident needs only its text', () => {
  const values = { ...createNoteValues('incident', null, NOW), body: 'More.' };

  expect(listInvalidFields(values, true)).toEqual([]);
});

test.each([
  [20_000, []],
  [20_001, ['body']],
])('a body of %i characters has the errors %j', (length, expectedFields) => {
  expect(listInvalidFields({ ...INCIDENT, body: 'a'.repeat(length) })).toEqual(expectedFields);
});

test('an incident cannot be in the future', () => {
  const values = { ...INCIDENT, occurredAt: '2027-01-11T01:00:00Z' };

  expect(listInvalidFields(values)).toEqual(['occurredAt']);
});

test('incident answers are left out once the type has changed', () => {
  expect(buildNotePayload(buildDraft({ ...INCIDENT, type: 'case' }), NOW).incident).toBeNull();
});

test.each([
  ['an incident', buildDraft(INCIDENT)],
  ['an addendum that revises one', buildDraft({ ...INCIDENT, revisesIncident: true }, 'parent')],
])('%s becomes the same draft again', (_name, draft) => {
  expect(convertPayloadToDraft(buildNotePayload(draft, NOW), 'Maggie Chen')).toEqual(draft);
});
