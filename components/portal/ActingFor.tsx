import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { RadioList } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';
import { useLinkedClients } from '@/hooks/portal/useLinkedClients';
import { useColors } from '@/hooks/useColors';
import { useIsTextLarge } from '@/hooks/useFontScale';
import { useCurrentPerson } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import type { LinkedClient } from '@/lib/portal/linkedClients';

interface ActingForProps {
  client: LinkedClient | undefined;
  canSwitch?: boolean;
  children: ReactNode;
}

/** Pins the name of a nominee's client above `children`. A client's own login has no bar. */
export function ActingFor({ client, canSwitch, children }: ActingForProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const isNominee = useCurrentPerson().role === 'nominee';
  const hasBar = isNominee && client !== undefined;
  const barStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.card,
    borderColor: colors.border,
  };

  return (
    <View style={styles.fill}>
      {hasBar && (
        <View style={[styles.bar, barStyle]}>
          <Row style={styles.content}>
            <Avatar name={client.name} size={32} />
            <Text variant="label" aria-live="polite" style={styles.fill}>
              {t(isTextLarge ? 'portal.actingForShort' : 'portal.actingFor', { name: client.name })}
            </Text>
            {canSwitch && <ClientSwitcher activeClientId={client.id} />}
          </Row>
        </View>
      )}
      <SafeAreaInsetsContext value={hasBar ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

function ClientSwitcher({ activeClientId }: { activeClientId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { selection } = useUserServices().portal;
  const clients = useLinkedClients();
  const [isOpen, setIsOpen] = useState(false);
  if (clients.length < 2) return null;

  return (
    <>
      <Button variant="link" label={t('portal.switchClient')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('portal.switchTitle')} onClose={() => setIsOpen(false)}>
        <RadioList
          label={t('portal.switchTitle')}
          options={clients.map(({ id, name }) => ({ value: id, label: name }))}
          value={activeClientId}
          onChange={(clientId) => {
            selection.getState().select(clientId);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { borderBottomWidth: 1 },
  content: {
    width: '100%',
    maxWidth: SIZES.content,
    minHeight: SIZES.target,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
  },
});
