import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { FONTS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFeedback } from '@/hooks/useFeedback';
import { PASSCODE_LENGTH } from '@/lib/auth/passcode';

const DIGIT_ROWS = ['123', '456', '789'];
/** A shorter window gets shorter keys, so that what follows the pad stays in view. */
const MIN_TALL_WINDOW_HEIGHT = 640;

interface PasscodePadProps {
  title: string;
  message: string;
  /** Replaces the message. */
  error?: string | null;
  /** The pad ignores keys until this settles, and then clears. */
  onComplete(passcode: string): Promise<void>;
  /** A `TextKey` for the corner beside 0. */
  cornerKey?: ReactNode;
}

export function PasscodePad({
  title,
  message,
  error,
  onComplete,
  cornerKey = <View style={styles.emptyKey} />,
}: PasscodePadProps): ReactElement {
  const { t } = useTranslation();
  const { playSelection } = useFeedback();
  const minHeight = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? SIZES.button : 76;
  // Two taps can arrive before one render.
  const digits = useRef('');
  const [digitCount, setDigitCount] = useState(0);

  useAnnouncement(error ?? title);

  function setDigits(value: string): void {
    digits.current = value;
    setDigitCount(value.length);
  }

  function changeDigits(change: (current: string) => string): void {
    if (digits.current.length === PASSCODE_LENGTH) return;
    playSelection();
    setDigits(change(digits.current));
    if (digits.current.length === PASSCODE_LENGTH) {
      void onComplete(digits.current).finally(() => setDigits(''));
    }
  }

  const renderDigit = (digit: string): ReactElement => (
    <DigitKey key={digit} digit={digit} onPress={() => changeDigits((value) => value + digit)} />
  );

  return (
    <Column gap="lg" style={styles.pad}>
      <Column gap="xs" aria-live="polite">
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text
          role={error ? 'alert' : undefined}
          color={error ? 'danger' : 'secondary'}
          isCentered
          style={styles.message}
        >
          {error ?? message}
        </Text>
      </Column>
      <Dots digitCount={digitCount} />
      <Column style={styles.keys}>
        {DIGIT_ROWS.map((row) => (
          <Row key={row} align="stretch" style={{ minHeight }}>
            {[...row].map(renderDigit)}
          </Row>
        ))}
        <Row align="stretch" style={{ minHeight }}>
          {cornerKey}
          {renderDigit('0')}
          <TextKey
            icon={<Icon name="delete" size={24} />}
            label={t('common.delete')}
            onPress={() => changeDigits((value) => value.slice(0, -1))}
          />
        </Row>
      </Column>
    </Column>
  );
}

function Dots({ digitCount }: { digitCount: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('auth.passcode.progress', { entered: digitCount, length: PASSCODE_LENGTH });
  useAnnouncement(digitCount > 0 ? label : null);
  const filledStyle = { backgroundColor: colors.text, borderColor: colors.text };
  return (
    <Row gap="lg" accessible role="img" aria-live="polite" aria-label={label} style={styles.dots}>
      {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount ? filledStyle : { borderColor: colors.outline }]}
        />
      ))}
    </Row>
  );
}

function DigitKey({ digit, onPress }: { digit: string; onPress(): void }): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.key, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Text style={styles.digit}>{digit}</Text>
    </Pressable>
  );
}

export function TextKey(props: { icon: ReactNode; label: string; onPress(): void }): ReactElement {
  return (
    <Pressable role="button" onPress={props.onPress} style={styles.key}>
      {props.icon}
      <Text variant="tab" isCentered>
        {props.label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, justifyContent: 'center' },
  // Two lines, so that an error does not move the keys under a finger.
  message: { minHeight: 48 },
  dots: { justifyContent: 'center', marginBottom: SPACING.sm },
  dot: { width: 18, height: 18, borderRadius: RADII.round, borderWidth: 2 },
  keys: { width: '100%', maxWidth: 340, alignSelf: 'center' },
  emptyKey: { flex: 1, padding: 1 },
  key: {
    flex: 1,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  digit: { fontFamily: FONTS.medium, fontSize: 30, lineHeight: 38 },
});
