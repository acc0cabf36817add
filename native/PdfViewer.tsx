import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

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
  const pdf = useRef<PdfRef>(null);
  const shownPageNumber = useRef(1);

  // Passing a scrolled-to page back as the `page` prop would make the view jump to its top.
  useEffect(() => {
    if (pageNumber !== shownPageNumber.current) pdf.current?.setPage(pageNumber);
  }, [pageNumber]);

  function reportPage(newPageNumber: number, pageCount: number): void {
    shownPageNumber.current = newPageNumber;
    onPageChange(newPageNumber, pageCount);
  }

  return (
    <Pdf
      ref={pdf}
      source={{ uri }}
      scale={scale}
      maxScale={MAX_VIEWER_SCALE}
      fitPolicy={FIT_WIDTH}
      // The default accepts any certificate.
      trustAllCerts={false}
      onLoadComplete={(pageCount) => reportPage(shownPageNumber.current, pageCount)}
      onPageChanged={reportPage}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
