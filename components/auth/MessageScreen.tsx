import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface MessageScreenProps {
  icon: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** A whole screen that explains one thing, outside the navigator. */
export function MessageScreen(props: MessageScreenProps): ReactElement {
  return (
    <Screen header={<Logo />} footer={props.footer}>
      <Column gap="md" style={styles.content}>
        <View style={[styles.circle, { backgroundColor: useColors().inset }]}>{props.icon}</View>
        <Text variant="heading" role="heading" isCentered>
          {props.title}
        </Text>
        <Text color="secondary" isCentered>
          {props.message}
        </Text>
        {props.children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  circle: {
    width: 104,
    height: 104,
    marginBottom: SPACING.sm,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
