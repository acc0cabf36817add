import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { MAX_VIEWER_SCALE } from '@/lib/media/limits';
import type { PdfViewerProps } from '@/lib/adapters/pdfViewer';

const FIT_WIDTH = 0;

export function PdfViewer({
  uri,
  pageNumber,
  scale,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      page={pageNumber}
      scale={scale}
      maxScale={MAX_VIEWER_SCALE}
      fitPolicy={FIT_WIDTH}
      // The default accepts any certificate.
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onPageChange(pageNumber, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
