import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useNoteRetraction } from '@/hooks/useNotes';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { TextPromptSheet } from './TextPromptSheet';

export function RetractNoteButton(props: { noteId: string; clientName: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutateAsync, error } = useNoteRetraction(props.noteId);

  function finish(): void {
    setIsSheetOpen(false);
    navigation.goBack();
    feedback.showSuccess(t('notes.retraction.done'));
  }

  return (
    <>
      <Button
        variant="link"
        label={t('notes.retraction.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <TextPromptSheet
        isDestructive
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('notes.retraction.title')}
        description={t('notes.retraction.message', { client: props.clientName })}
        label={t('notes.retraction.reason')}
        requiredMessage={t('notes.retraction.reasonRequired')}
        confirmLabel={t('notes.retraction.confirm')}
        errorMessage={
          error && getErrorMessage(error, t('incidents.errors', { returnObjects: true }))
        }
        onConfirm={(reason) => mutateAsync(reason).then(finish, () => undefined)}
      />
    </>
  );
}
