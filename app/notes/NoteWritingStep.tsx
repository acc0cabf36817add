import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useFormState, useWatch, type Control, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { IncidentFields } from '@/components/incidents/IncidentFields';
import { EmergencyNotice, OfflineIncidentNotice } from '@/components/incidents/IncidentNotices';
import { AttachmentField } from '@/components/media/AttachmentField';
import {
  GoalsField,
  NoteTypeField,
  RevisionField,
  ShiftField,
} from '@/components/notes/NoteFields';
import { DraftStatus } from '@/components/sync/DraftStatus';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { StackScreen } from '@/components/ui/Screen';
import { FormTextField } from '@/components/ui/TextField';
import type { NoteEditor } from '@/hooks/useNoteEditor';
import { hasIncidentDetails, INCIDENT_TEXT_FIELDS, type NoteValues } from '@/lib/notes/noteForm';
import { getFirstName } from '@/lib/people/names';

interface NoteWritingStepProps {
  editor: NoteEditor;
  onReview(): void;
  onDiscard(): Promise<void>;
}

export function NoteWritingStep({
  editor,
  onReview,
  onDiscard,
}: NoteWritingStepProps): ReactElement {
  const { t } = useTranslation();
  const { draft, form, saveState } = editor;
  const { control } = form;
  const [type, revisesIncident] = useWatch({ control, name: ['type', 'revisesIncident'] });
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const incidentFieldsTop = useRef(0);
  const isAddendum = draft.parentNoteId !== null;
  const isIncident = type === 'incident';
  const bodyKind = isAddendum ? 'addendum' : type;

  function showFirstError(errors: FieldErrors<NoteValues>): void {
    const hasChoiceError = errors.severity ?? errors.category ?? errors.occurredAt;
    const textFieldName = INCIDENT_TEXT_FIELDS.find((name) => errors[name]);
    if (errors.body) form.setFocus('body');
    else if (textFieldName && !hasChoiceError) form.setFocus(textFieldName);
    else scrollView.current?.scrollTo({ y: incidentFieldsTop.current });
  }

  return (
    <StackScreen
      title={t(isAddendum ? 'notes.addendum' : 'notes.editor.title')}
      scrollRef={scrollView}
      footer={
        <>
          <ErrorSummary control={control} />
          <DraftStatus state={saveState} />
          <Button
            label={t('notes.editor.review')}
            onPress={() => form.handleSubmit(onReview, showFirstError)()}
          />
        </>
      }
    >
      {!isAddendum && <NoteTypeField control={control} />}
      {isIncident && <EmergencyNotice />}
      {isIncident && <OfflineIncidentNotice />}
      <FormTextField
        control={control}
        name="body"
        label={t(`notes.editor.bodyLabels.${bodyKind}`, { name: getFirstName(draft.clientName) })}
        hint={t(`notes.editor.bodyHints.${bodyKind}`)}
        multiline
        minLines={isIncident ? 4 : 7}
      />
      {isAddendum && isIncident && <RevisionField control={control} />}
      {hasIncidentDetails({ type, revisesIncident }, isAddendum) && (
        <Column
          gap="md"
          onLayout={(event) => (incidentFieldsTop.current = event.nativeEvent.layout.y)}
        >
          <IncidentFields control={control} />
        </Column>
      )}
      {!isAddendum && type === 'progress' && (
        <GoalsField control={control} clientId={draft.clientId} />
      )}
      {!isAddendum && <ShiftField control={control} clientId={draft.clientId} />}
      {!isAddendum && (
        <AttachmentField
          draft={editor.uploadDraft}
          label={t('notes.editor.attachments')}
          onChange={editor.saveDraft}
        />
      )}
      {saveState !== 'unsaved' && (
        <Button
          variant="link"
          icon="trash-2"
          label={t('notes.editor.discard')}
          onPress={() => void onDiscard()}
        />
      )}
    </StackScreen>
  );
}

function ErrorSummary({ control }: { control: Control<NoteValues> }): ReactElement | null {
  const { t } = useTranslation();
  const count = Object.keys(useFormState({ control }).errors).length;
  return count > 0 ? <FieldError message={t('notes.editor.errorCount', { count })} /> : null;
}
