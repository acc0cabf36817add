import type * as Pdfjs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import type { PdfViewerProps } from '@/lib/adapters/pdfViewer';

const RENDER_SCALE = 2;
const PAGE_GAP_PX = 10;

let pdfjsLoad: Promise<typeof Pdfjs> | undefined;

/** PDF.js comes from public/ at first use, which keeps its megabytes out of every Metro build. */
function loadPdfjs(): Promise<typeof Pdfjs> {
  pdfjsLoad ??= new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.type = 'module';
    script.src = '/pdfjs/pdf.min.mjs';
    script.onerror = reject;
    script.onload = () => {
      const { pdfjsLib } = globalThis as unknown as { pdfjsLib: typeof Pdfjs };
      pdfjsLib.GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.min.mjs';
      resolve(pdfjsLib);
    };
    document.head.append(script);
  });
  return pdfjsLoad;
}

async function renderPage(page: Pdfjs.PDFPageProxy): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.role = 'img';
  const { items } = await page.getTextContent();
  canvas.ariaLabel = items.map((item) => ('str' in item ? item.str : '')).join(' ');
  canvas.style.cssText = `display: block; width: 100%; margin-bottom: ${PAGE_GAP_PX}px`;
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const loadingTask = (await loadPdfjs()).getDocument({ url: uri });
  try {
    const pdf = await loadingTask.promise;
    const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
    return await Promise.all(
      pageNumbers.map(async (pageNumber) => renderPage(await pdf.getPage(pageNumber))),
    );
  } finally {
    await loadingTask.destroy();
  }
}

/** Stands in for react-native-pdf. */
export function PdfViewer(props: PdfViewerProps): ReactElement {
  const { uri, pageNumber, scale, onPageChange } = props;
  const pagesRef = useRef<HTMLDivElement>(null);
  const scrolledPageNumber = useRef(1);
  const reportError = useEffectEvent(props.onError);
  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    pagesRef.current?.replaceChildren(...canvases);
    onPageChange(1, canvases.length);
  });

  useEffect(() => {
    renderPages(uri).then(
      (canvases) => showPages(canvases),
      () => reportError(),
    );
  }, [uri]);

  useEffect(() => {
    if (pageNumber === scrolledPageNumber.current) return;
    pagesRef.current?.children[pageNumber - 1]?.scrollIntoView({ block: 'start' });
  }, [pageNumber]);

  function reportScrolledPage({ scrollTop, scrollHeight, clientHeight }: HTMLElement): void {
    const pageCount = pagesRef.current?.childElementCount ?? 1;
    const fraction = scrollTop / Math.max(1, scrollHeight - clientHeight);
    scrolledPageNumber.current = 1 + Math.round(fraction * (pageCount - 1));
    onPageChange(scrolledPageNumber.current, pageCount);
  }

  return (
    <div
      tabIndex={0}
      style={{ flex: '1 1 0', overflow: 'auto' }}
      onScroll={(event) => reportScrolledPage(event.currentTarget)}
    >
      <div ref={pagesRef} style={{ width: `${scale * 100}%` }} />
    </div>
  );
}
