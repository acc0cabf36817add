import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export function CoordinatorReply({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="none" style={[styles.reply, { backgroundColor: useColors().inset }]}>
      <Text variant="supporting">{t('portal.request.reply')}</Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ reply: { padding: SPACING.md, borderRadius: RADII.input } });
