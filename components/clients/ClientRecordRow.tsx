import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/List';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function ClientRecordRow({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="user"
      title={t('clients.record')}
      subtitle={t('clients.recordHint')}
      onPress={() => navigation.navigate('ClientRecord', { clientId })}
    />
  );
}
