import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Row } from './Layout';

interface ButtonPairProps {
  secondary?: ButtonProps;
  primary: ButtonProps;
}

/** A footer's two buttons. Each takes the whole width when they do not fit side by side. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactElement {
  return (
    <Row wrap align="flex-end">
      {secondary && <Button variant="secondary" {...secondary} style={styles.secondary} />}
      <Button {...primary} style={styles.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 8 },
});
