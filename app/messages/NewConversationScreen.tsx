import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { RecipientList } from '@/components/messages/RecipientList';
import { ErrorState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Input } from '@/components/ui/TextField';
import { useOpenConversation, useRecipients } from '@/hooks/useConversationQueries';
import { useErrorMessage } from '@/hooks/useErrorMessage';

const MAX_SEARCH_LENGTH = 100;

export function NewConversationScreen({
  navigation,
}: ScreenProps<'NewConversation'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [search, setSearch] = useState('');
  const recipients = useRecipients(search.trim());
  const opening = useOpenConversation();

  return (
    <StackScreen
      title={t('messages.newConversation.action')}
      footer={opening.error && <Notice tone="danger" message={getErrorMessage(opening.error)} />}
    >
      <Input
        label={t('messages.newConversation.search')}
        placeholder={t('messages.newConversation.searchPlaceholder')}
        icon="search"
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={search}
        onChangeText={setSearch}
      />
      {recipients.data ? (
        <RecipientList
          recipients={recipients.data}
          pendingRecipient={opening.isPending ? opening.variables : undefined}
          onSelect={(recipient) =>
            opening.mutate(recipient, {
              onSuccess: ({ id }) => navigation.replace('Thread', { conversationId: id }),
            })
          }
        />
      ) : recipients.error ? (
        <ErrorState error={recipients.error} onRetry={recipients.refetch} />
      ) : (
        <Skeleton heights={[64, 64, 64]} />
      )}
    </StackScreen>
  );
}
