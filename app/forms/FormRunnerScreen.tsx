import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { FormRunner } from '@/components/forms/FormRunner';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { useOpenedDraft } from '@/hooks/forms/useOpenedDraft';
import type { FormRoutes } from '@/lib/forms/routes';

export function FormRunnerScreen({ route }: ScreenProps<'FormRunner'>): ReactElement {
  // Navigating to the open screen changes its params, and must not keep another form's answers.
  return <OpenedForm key={JSON.stringify(route.params)} params={route.params} />;
}

function OpenedForm({ params }: { params: FormRoutes['FormRunner'] }): ReactElement {
  const { t } = useTranslation();
  const draft = useOpenedDraft(params);
  if (draft) return <FormRunner draft={draft} />;
  return (
    <StackScreen title={t('forms.form')}>
      <EmptyState
        icon="clipboard"
        title={t('forms.runner.unavailableTitle')}
        message={t('forms.runner.unavailableMessage')}
      />
    </StackScreen>
  );
}
