import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxRow, SwitchRow } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/List';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useClientRecord } from '@/hooks/useClientRecord';
import type { NoteValues } from '@/lib/notes/noteForm';
import { NOTE_TYPES } from '@/lib/notes/thread';

interface NoteFieldProps {
  control: Control<NoteValues>;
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

export function GoalsField({
  control,
  clientId,
}: NoteFieldProps & { clientId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'goals' });
  const client = useClientRecord(clientId).record?.client;
  // A chosen goal stays on offer after it has left the care plan.
  const goals = [...new Set([...(client?.goals ?? []), ...field.value])];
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
