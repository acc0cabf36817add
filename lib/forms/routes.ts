export type FormRoutes = {
  FormPicker: { clientId: string; shiftId?: string };
  FormResponse: { responseId: string };
};
