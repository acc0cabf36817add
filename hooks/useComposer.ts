import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import type { Upload, UploadDraft } from '@/lib/media/upload';
import { findMessageDraft, MESSAGE_DRAFT_KIND } from '@/lib/messages/drafts';
import { countCodePoints } from '@/lib/text';

import { useDraftSaver } from './useDrafts';
import { useErrorMessage } from './useErrorMessage';
import { useUserServices } from './useServices';
import { useStagedUploads } from './useUploads';

interface Composer {
  body: string;
  attachment: Upload | undefined;
  uploadDraft: UploadDraft;
  errorMessage: string | null;
  setBody(body: string): void;
  /** Resolves to whether the message is now in the outbox. */
  send(): Promise<boolean>;
}

/**
 * Holds the message being written, and keeps it as a draft until it is sent.
 * While `isAttaching`, even an empty draft is kept: Android can kill the app behind the camera.
 */
export function useComposer(conversationId: string, isAttaching: boolean): Composer {
  const { t } = useTranslation();
  const { adapters, drafts, messages } = useUserServices();
  const getErrorMessage = useErrorMessage();
  const createDraft = () => ({ id: adapters.crypto.createUuid(), body: '' });
  const [{ id, body }, setDraft] = useState(
    () => findMessageDraft(drafts.getState().drafts, conversationId) ?? createDraft(),
  );
  const [sendError, setSendError] = useState<string | null>(null);
  const { saveDraft, deleteDraft } = useDraftSaver(MESSAGE_DRAFT_KIND, id);
  const uploadDraft = { draftId: id, target: { conversationId } };
  const [attachment] = useStagedUploads(uploadDraft);
  const isEmpty = body.trim() === '' && !attachment;
  const excessCount = countCodePoints(body.trim()) - MAX_MESSAGE_LENGTH;

  useEffect(() => {
    if (isEmpty && !isAttaching) deleteDraft().catch(() => undefined);
    else saveDraft({ conversationId, body });
  }, [conversationId, body, isEmpty, isAttaching, saveDraft, deleteDraft]);

  return {
    body,
    attachment,
    uploadDraft,
    errorMessage:
      excessCount > 0 ? t('messages.composer.tooLong', { count: excessCount }) : sendError,
    setBody(newBody) {
      setSendError(null);
      setDraft((draft) => ({ ...draft, body: newBody }));
    },
    async send() {
      setSendError(isEmpty ? t('messages.composer.empty') : null);
      if (isEmpty || excessCount > 0) return false;
      const message = { id, conversationId, body: body.trim(), mediaId: attachment?.id };
      try {
        await messages.sendMessage(message);
      } catch (error) {
        setSendError(getErrorMessage(error));
        return false;
      }
      setDraft(createDraft());
      return true;
    },
  };
}
