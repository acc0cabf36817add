import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxRow, SwitchRow } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { ListGroup, ListRow } from '@/components/ui/List';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRecord } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { useShifts } from '@/hooks/useShifts';
import { useTimeFormatter } from '@/hooks/useTime';
import type { NoteValues } from '@/lib/notes/noteForm';
import { NOTE_TYPES } from '@/lib/notes/thread';
import { getClockInWindow } from '@/lib/shifts/shift';

import { ChoiceSheet } from './ChoiceSheet';

const NO_SHIFT = 'none';

interface NoteFieldProps {
  control: Control<NoteValues>;
}

interface ClientFieldProps extends NoteFieldProps {
  clientId: string;
}

export function NoteTypeField({ control }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'type' });
  return (
    <SegmentedControl
      label={t('notes.editor.type')}
      options={NOTE_TYPES.map((value) => ({ value, label: t(`notes.types.${value}`) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function GoalsField({ control, clientId }: ClientFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'goals' });
  // A chosen goal stays on offer after it has left the care plan.
  const goals = [...new Set([...(useRecord('clients', clientId)?.goals ?? []), ...field.value])];
  if (goals.length === 0) return null;
  return (
    <Field label={t('notes.editor.goals')}>
      <ListGroup>
        {goals.map((goal) => (
          <CheckboxRow
            key={goal}
            title={goal}
            isChecked={field.value.includes(goal)}
            onChange={(isChecked) =>
              field.onChange(
                isChecked ? [...field.value, goal] : field.value.filter((other) => other !== goal),
              )
            }
          />
        ))}
      </ListGroup>
    </Field>
  );
}

export function ShiftField({ control, clientId }: ClientFieldProps): ReactElement {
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
      <ListGroup>
        <ListRow
          icon="calendar"
          title={t('notes.editor.shift')}
          value={
            options.find((option) => option.value === value)?.label ??
            t('notes.editor.earlierShift')
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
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

export function RevisionField({ control }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'revisesIncident' });
  return (
    <ListGroup>
      <SwitchRow
        title={t('notes.editor.revisesIncident')}
        subtitle={t('notes.editor.revisesIncidentHint')}
        isChecked={field.value}
        onChange={field.onChange}
      />
    </ListGroup>
  );
}
