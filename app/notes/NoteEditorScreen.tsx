import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { useFeedback } from '@/hooks/useFeedback';
import { useNoteEditor } from '@/hooks/useNoteEditor';

import { NoteReviewStep } from './NoteReviewStep';
import { NoteWritingStep } from './NoteWritingStep';

export function NoteEditorScreen({ route, navigation }: ScreenProps<'NoteEditor'>): ReactElement {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const editor = useNoteEditor(route.params);
  const [isReviewing, setIsReviewing] = useState(false);
  const isFinished = useRef(false);

  function confirmLeaving(): Promise<boolean> {
    return feedback.confirm({
      title: t('notes.editor.leaveTitle'),
      body: t('notes.editor.leaveMessage'),
      confirmLabel: t('notes.editor.leave'),
      isDestructive: true,
    });
  }

  usePreventRemove(isReviewing || editor.saveState === 'failed', async ({ data }) => {
    if (isReviewing && !isFinished.current) return setIsReviewing(false);
    if (isFinished.current || (await confirmLeaving())) navigation.dispatch(data.action);
  });

  async function submit(): Promise<void> {
    await editor.submit();
    if (isFinished.current) return;
    isFinished.current = true;
    const isNewIncident =
      editor.form.getValues('type') === 'incident' && editor.draft.parentNoteId === null;
    if (isNewIncident) {
      // That screen says whether anyone has been told yet.
      navigation.replace('NoteDetail', { noteId: editor.noteId });
    } else {
      navigation.goBack();
      feedback.showSuccess(t('notes.review.submitted'));
    }
  }

  async function discard(): Promise<void> {
    const isConfirmed = await feedback.confirm({
      title: t('notes.editor.discardTitle'),
      body: t('notes.editor.discardMessage'),
      confirmLabel: t('notes.editor.discardConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await editor.discard();
      isFinished.current = true;
      navigation.goBack();
    } catch {
      feedback.showError(t('common.errors.unknown'));
    }
  }

  return isReviewing ? (
    <NoteReviewStep editor={editor} onEdit={() => setIsReviewing(false)} onSubmit={submit} />
  ) : (
    <NoteWritingStep editor={editor} onReview={() => setIsReviewing(true)} onDiscard={discard} />
  );
}
