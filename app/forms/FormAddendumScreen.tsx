import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { DraftStatus } from '@/components/sync/DraftStatus';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { StackScreen } from '@/components/ui/Screen';
import { FormTextField } from '@/components/ui/TextField';
import { useAddendumEditor } from '@/hooks/forms/useAddendumEditor';

export function FormAddendumScreen({ route }: ScreenProps<'FormAddendum'>): ReactElement {
  const { t } = useTranslation();
  const { control, saveState, errorMessage, submit } = useAddendumEditor(route.params);
  const footer = (
    <>
      {errorMessage ? <FieldError message={errorMessage} /> : <DraftStatus state={saveState} />}
      <Button label={t('forms.addendum.submit')} onPress={submit} />
    </>
  );
  return (
    <StackScreen title={t('forms.addendum.title')} footer={footer}>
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
