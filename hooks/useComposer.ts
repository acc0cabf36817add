import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { countCharacters, findMessageDraft, MESSAGE_DRAFT_KIND } from '@/lib/messages/drafts';

import { useDraftSaver } from './useDrafts';
import { useErrorMessage } from './useErrorMessage';
import { useUserServices } from './useServices';

interface Composer {
  body: string;
  errorMessage: string | null;
  setBody(body: string): void;
  /** Resolves to whether the message is now in the outbox. */
  send(): Promise<boolean>;
}

/** Holds the message being written, and keeps it as a draft until it is sent. */
export function useComposer(conversationId: string): Composer {
  const { t } = useTranslation();
  const { adapters, drafts, messages } = useUserServices();
  const getErrorMessage = useErrorMessage();
  const createDraft = () => ({ id: adapters.crypto.createUuid(), body: '' });
  const [{ id, body }, setDraft] = useState(
    () => findMessageDraft(drafts.getState().drafts, conversationId) ?? createDraft(),
  );
  const [sendError, setSendError] = useState<string | null>(null);
  const { saveDraft, deleteDraft } = useDraftSaver(MESSAGE_DRAFT_KIND, id);
  const isEmpty = body.trim() === '';
  const excessCount = countCharacters(body.trim()) - MAX_MESSAGE_LENGTH;

  useEffect(() => {
    if (isEmpty) deleteDraft().catch(() => undefined);
    else saveDraft({ conversationId, body });
  }, [conversationId, body, isEmpty, saveDraft, deleteDraft]);

  return {
    body,
    errorMessage:
      excessCount > 0 ? t('messages.composer.tooLong', { count: excessCount }) : sendError,
    setBody(newBody) {
      setSendError(null);
      setDraft((draft) => ({ ...draft, body: newBody }));
    },
    async send() {
      setSendError(isEmpty ? t('messages.composer.empty') : null);
      if (isEmpty || excessCount > 0) return false;
      try {
        await messages.sendMessage({ id, conversationId, body: body.trim() });
      } catch (error) {
        setSendError(getErrorMessage(error));
        return false;
      }
      setDraft(createDraft());
      return true;
    },
  };
}
