import type { ComponentType } from 'react';

export type PdfViewerComponent = ComponentType<object>;
