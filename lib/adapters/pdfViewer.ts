import type { ComponentType } from 'react';

export interface PdfViewerProps {
  /** A local file. */
  uri: string;
  /** Counts from 1. The viewer scrolls to it when it changes. */
  pageNumber: number;
  /** 1 fits a page to the viewer's width. */
  scale: number;
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(): void;
}

export type PdfViewerComponent = ComponentType<PdfViewerProps>;
