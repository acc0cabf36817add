import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getTint, RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useCurrentPerson } from '@/hooks/useRecords';
import type { Conversation } from '@/lib/messages/types';
import { isStaff } from '@/lib/people/roles';

import { MemberList } from './MemberList';

/** Stays above the messages and says who can read them. */
export function AudienceBar({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isStaffMember = isStaff(useCurrentPerson());
  const isClientThread = conversation.kind === 'client';
  const color = isClientThread ? 'info' : 'secondary';
  const audience = !isClientThread ? 'staff' : isStaffMember ? 'client' : 'portal';

  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('messages.audience.hint')}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.bar, { backgroundColor: getTint(colors[color]) }]}
      >
        <Icon name={isClientThread ? 'eye' : 'lock'} size={18} color={color} />
        <Text variant="label" color={color} style={styles.label}>
          {t(`messages.audience.${audience}`)}
        </Text>
        <Icon name="chevron-right" size={18} color={color} />
      </Pressable>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('messages.audience.sheetTitle')}
        description={t(`messages.audience.${isClientThread ? 'client' : 'staff'}Description`)}
      >
        <MemberList conversation={conversation} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.target,
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
  },
  label: { flex: 1 },
});
