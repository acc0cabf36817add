import { useState, type ReactElement } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClientOptions } from '@/components/clients/ClientOptions';
import { FieldError } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import type { NoteEditor } from '@/hooks/useNoteEditor';
import { useUserServices } from '@/hooks/useServices';
import { useShifts } from '@/hooks/useShifts';
import { useTimeFormatter } from '@/hooks/useTime';
import { useStagedUploads } from '@/hooks/useUploads';
import type { NoteValues } from '@/lib/notes/noteForm';
import { getClockInWindow } from '@/lib/shifts/shift';

import { ChoiceSheet } from './ChoiceSheet';

const NO_SHIFT = 'none';

/** The client and shift that a note is about. */
export function NoteSubjectFields({ editor }: { editor: NoteEditor }): ReactElement {
  const { t } = useTranslation();
  const { control } = editor.form;
  const { clientId } = editor.draft;
  const { isSubmitted } = useFormState({ control });
  return (
    <Column gap="xs">
      <ListGroup>
        <ClientRow editor={editor} />
        {clientId && <ShiftRow control={control} clientId={clientId} />}
      </ListGroup>
      {isSubmitted && !clientId && <FieldError message={t('notes.errors.client')} />}
    </Column>
  );
}

function ClientRow({ editor }: { editor: NoteEditor }): ReactElement {
  const { t } = useTranslation();
  const { clientId, clientName } = editor.draft;
  const hasUploads = useStagedUploads(editor.uploadDraft).length > 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="user"
        title={t('notes.editor.client')}
        subtitle={hasUploads ? t('notes.editor.clientFixed') : null}
        value={clientId ? clientName : t('incidents.choose')}
        onPress={hasUploads ? undefined : () => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('clients.choice.question')}
      >
        <ClientOptions
          clientId={clientId}
          onChoose={(client) => {
            setIsSheetOpen(false);
            editor.chooseClient(client);
          }}
        />
      </Sheet>
    </>
  );
}

function ShiftRow({
  control,
  clientId,
}: {
  control: Control<NoteValues>;
  clientId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { serverClock } = useUserServices();
  const formatter = useTimeFormatter();
  const { field } = useController({ control, name: 'shiftId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shiftOptions = useShifts()
    .filter((shift) => shift.clientId === clientId)
    .filter(
      (shift) =>
        shift.id === field.value || getClockInWindow(shift, serverClock.getNow()) !== 'early',
    )
    .reverse()
    .map((shift) => ({ value: shift.id, label: formatter.formatDayAndTime(shift.startAt) }));
  const options = [...shiftOptions, { value: NO_SHIFT, label: t('notes.editor.noShift') }];
  const value = field.value ?? NO_SHIFT;

  return (
    <>
      <ListRow
        icon="calendar"
        title={t('notes.editor.shift')}
        value={
          options.find((option) => option.value === value)?.label ?? t('notes.editor.earlierShift')
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        label={t('notes.editor.shiftQuestion')}
        options={options}
        value={value}
        onChange={(shiftId) => field.onChange(shiftId === NO_SHIFT ? null : shiftId)}
      />
    </>
  );
}
