import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useFormState, useWatch, type Control, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { IncidentFields } from '@/components/incidents/IncidentFields';
import { EmergencyNotice, OfflineIncidentNotice } from '@/components/incidents/IncidentNotices';
import { AttachmentField } from '@/components/media/AttachmentField';
import { DeleteDraftButton } from '@/components/notes/DeleteDraftButton';
import { GoalsField, NoteTypeField, RevisionField } from '@/components/notes/NoteFields';
import { NoteSubjectFields } from '@/components/notes/NoteSubjectFields';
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
  const { clientId } = draft;
  // The client comes first when it has to be chosen, and stays there afterwards.
  const [isClientFirst] = useState(clientId === null);

  function showFirstError(errors: FieldErrors<NoteValues>): void {
    const hasChoiceError = errors.severity ?? errors.category ?? errors.occurredAt;
    const textFieldName = INCIDENT_TEXT_FIELDS.find((name) => errors[name]);
    if (!clientId) scrollView.current?.scrollTo({ y: 0 });
    else if (errors.body) form.setFocus('body');
    else if (textFieldName && !hasChoiceError) form.setFocus(textFieldName);
    else scrollView.current?.scrollTo({ y: incidentFieldsTop.current });
  }

  const review = (): Promise<void> =>
    form.handleSubmit(() => (clientId ? onReview() : showFirstError({})), showFirstError)();

  return (
    <StackScreen
      title={t(isAddendum ? 'notes.addendum' : 'notes.editor.title')}
      scrollRef={scrollView}
      footer={
        <>
          <ErrorSummary control={control} isClientMissing={!clientId} />
          <DraftStatus state={saveState} />
          <Button label={t('notes.editor.review')} onPress={review} />
        </>
      }
    >
      <Column gap="gutter">
        {!isAddendum && <NoteTypeField control={control} />}
        {isIncident && (
          <Column>
            <EmergencyNotice />
            <OfflineIncidentNotice />
          </Column>
        )}
        {isClientFirst && <NoteSubjectFields editor={editor} />}
        <FormTextField
          control={control}
          name="body"
          label={
            clientId
              ? t(`notes.editor.bodyLabels.${bodyKind}`, { name: getFirstName(draft.clientName) })
              : t(`notes.editor.unnamedBodyLabels.${type}`)
          }
          hint={t(`notes.editor.bodyHints.${bodyKind}`)}
          multiline
          minLines={isIncident ? 4 : 6}
        />
        {isAddendum && isIncident && <RevisionField control={control} />}
        {hasIncidentDetails({ type, revisesIncident }, isAddendum) && (
          <Column
            gap="gutter"
            onLayout={(event) => (incidentFieldsTop.current = event.nativeEvent.layout.y)}
          >
            <IncidentFields control={control} />
          </Column>
        )}
        {!isAddendum && clientId && (
          <>
            {type === 'progress' && <GoalsField control={control} clientId={clientId} />}
            {!isClientFirst && <NoteSubjectFields editor={editor} />}
            <AttachmentField
              draft={editor.uploadDraft}
              label={t('notes.editor.attachments')}
              onChange={editor.saveDraft}
            />
          </>
        )}
      </Column>
      {saveState !== 'unsaved' && <DeleteDraftButton onDelete={onDiscard} />}
    </StackScreen>
  );
}

interface ErrorSummaryProps {
  control: Control<NoteValues>;
  isClientMissing: boolean;
}

function ErrorSummary({ control, isClientMissing }: ErrorSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const { errors, isSubmitted } = useFormState({ control });
  const count = Object.keys(errors).length + Number(isSubmitted && isClientMissing);
  return count > 0 ? <FieldError message={t('notes.editor.errorCount', { count })} /> : null;
}
