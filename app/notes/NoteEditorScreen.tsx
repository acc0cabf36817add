import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { useFeedback } from '@/hooks/useFeedback';
import { useNoteEditor } from '@/hooks/useNoteEditor';
import { useUnsavedDraftGuard } from '@/hooks/useUnsavedDraftGuard';

import { NoteReviewStep } from './NoteReviewStep';
import { NoteWritingStep } from './NoteWritingStep';

export function NoteEditorScreen({ route, navigation }: ScreenProps<'NoteEditor'>): ReactElement {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const editor = useNoteEditor(route.params);
  const [isReviewing, setIsReviewing] = useState(false);
  const isFinished = useRef(false);

  usePreventRemove(isReviewing, ({ data }) =>
    isFinished.current ? navigation.dispatch(data.action) : setIsReviewing(false),
  );
  useUnsavedDraftGuard(() => editor.saveState === 'failed' && !isReviewing && !isFinished.current);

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
    await editor.discard();
    isFinished.current = true;
    navigation.goBack();
  }

  return isReviewing ? (
    <NoteReviewStep editor={editor} onEdit={() => setIsReviewing(false)} onSubmit={submit} />
  ) : (
    <NoteWritingStep editor={editor} onReview={() => setIsReviewing(true)} onDiscard={discard} />
  );
}
