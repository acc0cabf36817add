import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchableOptions } from '@/components/notes/ChoiceSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { useClientOptions, type ClientOption } from '@/hooks/useClientOptions';

interface ClientOptionsProps {
  clientId?: string | null;
  onChoose(client: ClientOption): void;
}

/** The clients that a record can be for, to go in a sheet. */
export function ClientOptions({ clientId, onChoose }: ClientOptionsProps): ReactElement {
  const { t } = useTranslation();
  const clients = useClientOptions();
  if (clients.length === 0) {
    return (
      <EmptyState
        icon="users"
        title={t('clients.choice.emptyTitle')}
        message={t('clients.choice.emptyMessage')}
      />
    );
  }
  return (
    <SearchableOptions
      label={t('clients.choice.question')}
      options={clients.map(({ id, name }) => ({ value: id, label: name }))}
      value={clientId}
      onChange={(chosenId) => {
        const client = clients.find(({ id }) => id === chosenId);
        if (client) onChoose(client);
      }}
    />
  );
}
