export type MediaRoutes = {
  ClientRecord: { clientId: string };
  /** `noteId` names a note that has already been submitted. */
  MediaCapture: { clientId: string; noteId?: string };
  MediaViewer: { mediaId: string; caption?: string | null };
  DocumentViewer: { documentId: string };
};
