import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';

export function CardTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="heading" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

// At 200% text and 320 wide, a nine-letter word fits inside a card only up to this size.
const styles = StyleSheet.create({ title: { fontSize: 20, lineHeight: 26 } });
