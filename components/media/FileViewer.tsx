import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { useDecryptedFile } from '@/hooks/useDecryptedFile';
import { useAppServices } from '@/hooks/useServices';
import { getErrorKind } from '@/lib/api/errors';
import { PDF } from '@/lib/media/fileTypes';
import { MAX_VIEWER_SCALE } from '@/lib/media/limits';

const ZOOMED_SCALE = 2;

interface FileViewerProps {
  file: ReturnType<typeof useDecryptedFile>;
  /** Describes a photo to a screen reader. */
  label: string;
}

/** Shows a PDF or photo in the rest of the screen, with a button for each gesture. */
export function FileViewer({ file, label }: FileViewerProps): ReactElement {
  const { t } = useTranslation();
  if (file.status === 'loading') return <Skeleton heights={[420]} />;
  if (file.status === 'ready') {
    return file.mime === PDF.mime ? (
      <PdfPages uri={file.uri} />
    ) : (
      <Photo uri={file.uri} label={label} />
    );
  }
  return (
    <ScrollView>
      {getErrorKind(file.error) === 'offline' ? (
        <EmptyState
          icon="download-cloud"
          title={t('media.viewer.notDownloadedTitle')}
          message={t('media.viewer.notDownloadedMessage')}
          action={{ label: t('common.tryAgain'), onPress: file.retry }}
        />
      ) : (
        <ErrorState error={file.error} onRetry={file.retry} />
      )}
    </ScrollView>
  );
}

function PdfPages({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const { PdfViewer } = useAppServices().adapters;
  const backgroundColor = useColors().inset;
  const [position, setPosition] = useState({ pageNumber: 1, pageCount: 0 });
  const [scale, setScale] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const { pageNumber, pageCount } = position;

  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle"
        title={t('media.viewer.unreadableTitle')}
        message={t('media.viewer.unreadableMessage')}
      />
    );
  }

  const turnPage = (step: number): void =>
    setPosition({ pageCount, pageNumber: Math.min(pageCount, Math.max(1, pageNumber + step)) });
  return (
    <Column style={styles.fill}>
      <View style={[styles.frame, { backgroundColor }]}>
        <PdfViewer
          uri={uri}
          pageNumber={pageNumber}
          scale={scale}
          onPageChange={(number, count) => setPosition({ pageNumber: number, pageCount: count })}
          onError={() => setHasFailed(true)}
        />
      </View>
      <Row spread>
        <Text variant="label" aria-live="polite">
          {pageCount > 0 ? t('media.viewer.pageOf', position) : t('common.loading')}
        </Text>
        <Row gap="lg" wrap>
          {pageNumber > 1 && (
            <Button
              variant="link"
              label={t('media.viewer.previous')}
              onPress={() => turnPage(-1)}
            />
          )}
          {pageNumber < pageCount && (
            <Button variant="link" label={t('media.viewer.next')} onPress={() => turnPage(1)} />
          )}
          <ZoomButton scale={scale} onChange={setScale} />
        </Row>
      </Row>
    </Column>
  );
}

function Photo({ uri, label }: { uri: string; label: string }): ReactElement {
  const backgroundColor = useColors().inset;
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [scale, setScale] = useState(1);
  const width = Math.min(frame.width, frame.height * aspectRatio) * scale;
  return (
    <Column style={styles.fill}>
      <View
        style={[styles.frame, { backgroundColor }]}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <ScrollView maximumZoomScale={MAX_VIEWER_SCALE} contentContainerStyle={styles.centered}>
          <ScrollView
            horizontal
            nestedScrollEnabled
            style={styles.photoRow}
            contentContainerStyle={styles.centered}
          >
            <Image
              source={uri}
              accessible
              accessibilityLabel={label}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              // expo-image's disk cache would keep an unencrypted copy.
              cachePolicy="none"
              allowDownscaling={false}
              contentFit="contain"
              style={{ width, height: width / aspectRatio }}
            />
          </ScrollView>
        </ScrollView>
      </View>
      <ZoomButton scale={scale} onChange={setScale} />
    </Column>
  );
}

function ZoomButton({
  scale,
  onChange,
}: {
  scale: number;
  onChange(scale: number): void;
}): ReactElement {
  const { t } = useTranslation();
  const isZoomed = scale > 1;
  return (
    <Button
      isCompact
      variant="secondary"
      icon={isZoomed ? 'zoom-out' : 'zoom-in'}
      label={t(isZoomed ? 'media.viewer.zoomOut' : 'media.viewer.zoomIn')}
      onPress={() => onChange(isZoomed ? 1 : ZOOMED_SCALE)}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  photoRow: { flexGrow: 0 },
  frame: { flex: 1, borderRadius: RADII.card, overflow: 'hidden', marginTop: SPACING.xs },
});
