import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPasscodePad } from '@/components/auth/NewPasscodePad';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';

export function ChoosePasscodeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Logo />}>
      <NewPasscodePad title={t('auth.passcode.chooseTitle')} />
    </Screen>
  );
}
