import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, getToneColor, RADII, SPACING, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsTextLarge } from '@/hooks/useFontScale';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Strong, Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-triangle',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  /** Bold words that open the message. */
  title?: string;
  message?: string;
  /** Content below the message. */
  children?: ReactNode;
  action?: { label: string; onPress(): unknown };
}

/** A tinted message. TalkBack announces any change, and VoiceOver one in the danger tone. */
export function Notice({
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  children,
  action,
}: NoticeProps): ReactElement {
  const backgroundColor = getTint(getToneColor(useColors(), tone));
  useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join(' ') : null);
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.notice,
        !isTextLarge && styles.row,
        { backgroundColor },
        action && styles.noticeWithAction,
      ]}
    >
      <Icon name={icon} color={tone === 'neutral' ? 'secondary' : tone} />
      <Column gap="none" fill={!isTextLarge}>
        {title || message ? (
          <Text variant="supporting" color="text">
            {title ? <Strong>{title}</Strong> : null}
            {title && message ? ' ' : null}
            {message}
          </Text>
        ) : null}
        {children}
        {action && <Button variant="link" label={action.label} onPress={action.onPress} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
  },
  row: { flexDirection: 'row' },
  noticeWithAction: { paddingBottom: 0 },
});
