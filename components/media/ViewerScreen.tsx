import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { StackScreen, useListPadding } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';

/** A screen that does not scroll, so that a `FileViewer` can take its remaining height. */
export function ViewerScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const { paddingHorizontal, paddingBottom } = useListPadding();
  return (
    <StackScreen title={title} isScrollable={false}>
      <Column
        style={[styles.fill, { paddingHorizontal, paddingBottom: paddingBottom - SPACING.md }]}
      >
        {children}
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
