import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useUnfinishedFormCount } from '@/hooks/useForms';
import { useHasShiftNote, useNoteDrafts } from '@/hooks/useNotes';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Shift } from '@/lib/shifts/shift';

/** Reminds the worker of a missing note or form. Neither is needed to finish the shift. */
export function UnwrittenWork({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id: shiftId, clientId } = shift;
  const hasNote = useHasShiftNote(shiftId);
  const draft = useNoteDrafts().find(({ data }) => data.values.shiftId === shiftId);
  const formCount = useUnfinishedFormCount(shift);
  return (
    <>
      {(draft || !hasNote) && (
        <Notice
          tone="warning"
          icon="edit-3"
          message={t(draft ? 'clockOut.unwritten.draft' : 'clockOut.unwritten.note')}
          action={{
            label: t(draft ? 'clockOut.unwritten.openDraft' : 'clockOut.unwritten.writeNote'),
            onPress: () =>
              navigation.navigate('NoteEditor', { noteId: draft?.id, clientId, shiftId }),
          }}
        />
      )}
      {formCount > 0 && (
        <Notice
          tone="warning"
          icon="clipboard"
          message={t('clockOut.unwritten.forms', { count: formCount })}
          action={{
            label: t('clockOut.unwritten.openForms'),
            onPress: () => navigation.navigate('FormPicker', { clientId, shiftId }),
          }}
        />
      )}
    </>
  );
}
