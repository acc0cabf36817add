import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftFormRow } from '@/components/forms/ShiftForms';
import { NoteDraftRow } from '@/components/notes/NoteDrafts';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShiftForms } from '@/hooks/useForms';
import { useHasShiftNote, useNoteDrafts } from '@/hooks/useNotes';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Shift } from '@/lib/shifts/shift';

/** Lists a shift's missing note and unfinished forms. None is needed to finish the shift. */
export function UnwrittenWork({ shift }: { shift: Shift }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id: shiftId, clientId } = shift;
  const drafts = useNoteDrafts().filter(({ data }) => data.values.shiftId === shiftId);
  const isNoteMissing = !useHasShiftNote(shiftId) && drafts.length === 0;
  const forms = useShiftForms(shift).filter(({ status }) => status !== 'submitted');
  if (!isNoteMissing && drafts.length === 0 && forms.length === 0) return null;
  return (
    <Section title={t('clockOut.unwritten.title')}>
      <ListGroup>
        {isNoteMissing && (
          <ListRow
            icon="edit-3"
            title={t('notes.list.write')}
            subtitle={t('clockOut.unwritten.note')}
            onPress={() => navigation.navigate('NoteEditor', { clientId, shiftId })}
          />
        )}
        {drafts.map((draft) => (
          <NoteDraftRow key={draft.id} draft={draft} />
        ))}
        {forms.map((form) => (
          <ShiftFormRow key={form.key} form={form} shift={shift} />
        ))}
      </ListGroup>
      <Text variant="supporting">{t('clockOut.unwritten.hint')}</Text>
    </Section>
  );
}
