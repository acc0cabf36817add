import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { extendStroke, scalePoint, SIGNATURE_WIDTH, startStroke } from '@/lib/forms/signature';

import { SignatureImage } from './SignatureImage';

interface SignaturePadProps extends FieldProps {
  /** SVG path data, or an empty string. */
  value: string;
  /** Called at the end of each stroke. */
  onChange(value: string): void;
}

/** A labelled box to sign with a finger. Offer a typed name beside it, for those who cannot. */
export function SignaturePad(props: SignaturePadProps): ReactElement {
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <SignatureBox {...props} />
    </Field>
  );
}

/** The pad without a visible label or error message. */
export function SignatureBox({ label, error, value, onChange }: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(SIGNATURE_WIDTH);
  const [drawnPath, setDrawnPath] = useState<string | null>(null);
  // Touch events can arrive faster than renders, so they read the latest path from here.
  const latestPath = useRef(value);

  function draw(path: string): void {
    latestPath.current = path;
    setDrawnPath(path);
  }

  const gesture = usePanGesture({
    runOnJS: true,
    // Activating at once keeps an enclosing scroll view from taking a vertical stroke.
    minDistance: 0,
    maxPointers: 1,
    onBegin: (event) => draw(startStroke(value, scalePoint(event, width))),
    onUpdate: (event) => draw(extendStroke(latestPath.current, scalePoint(event, width))),
    onFinalize() {
      onChange(latestPath.current);
      setDrawnPath(null);
    },
  });
  const path = drawnPath ?? value;

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={[
            styles.box,
            { backgroundColor: colors.card, borderColor: error ? colors.danger : colors.outline },
          ]}
        >
          <View aria-hidden style={[styles.baseline, { borderColor: colors.border }]}>
            {!path && <Text variant="supporting">{t('forms.signature.prompt')}</Text>}
          </View>
          <SignatureImage
            path={path}
            label={t(value ? 'forms.signature.signed' : 'forms.signature.empty', { label })}
          />
        </View>
      </GestureDetector>
      {value ? (
        <Button variant="link" label={t('forms.signature.clear')} onPress={() => onChange('')} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADII.input, overflow: 'hidden' },
  baseline: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: '22%',
    paddingBottom: SPACING.xs,
    borderBottomWidth: 2,
    pointerEvents: 'none',
  },
});
