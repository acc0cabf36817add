export type MediaRoutes = {
  ClientRecord: { clientId: string };
  MediaCapture: { clientId: string; noteId?: string };
  DocumentViewer: { documentId: string };
};
