import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  /** Three words at most. */
  title: string;
  /** A count such as "2 of 4". */
  detail?: string;
  children: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactElement {
  return (
    <Column style={styles.section}>
      <Row spread>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {detail ? <Text variant="section">{detail}</Text> : null}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.sm } });
