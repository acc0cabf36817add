export type FormRoutes = {
  FormPicker: { clientId: string; shiftId?: string };
  /** Reopens the draft for this template, client and shift, or starts one. */
  FormRunner: { templateId: string; clientId: string; shiftId?: string; draftId?: string };
  FormResponse: { responseId: string };
  FormAddendum: { responseId: string; clientId: string };
};
