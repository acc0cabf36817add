import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { DraftStatus } from '@/components/sync/DraftStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useAddendumEditor } from '@/hooks/forms/useAddendumEditor';
import { useFormResponseDetail } from '@/hooks/forms/useFormResponseDetail';

export function FormAddendumScreen({ route }: ScreenProps<'FormAddendum'>): ReactElement {
  const { t } = useTranslation();
  const { control, saveState, errorMessage, submit } = useAddendumEditor(route.params);
  const { detail } = useFormResponseDetail(route.params.responseId);
  const footer = (
    <>
      {errorMessage ? <FieldError message={errorMessage} /> : <DraftStatus state={saveState} />}
      <Button label={t('forms.addendum.submit')} onPress={submit} />
    </>
  );
  return (
    <StackScreen title={t('forms.addendum.title')} footer={footer}>
      {detail && (
        <Card>
          <Column gap="none">
            <Text variant="rowTitle">{detail.templateVersion.name}</Text>
            {detail.clientName ? (
              <Text variant="supporting">{t('forms.forClient', { name: detail.clientName })}</Text>
            ) : null}
          </Column>
        </Card>
      )}
      <FormTextField
        control={control}
        name="body"
        label={t('forms.addendum.label')}
        hint={t('forms.addendum.hint')}
        multiline
        minLines={6}
      />
    </StackScreen>
  );
}
