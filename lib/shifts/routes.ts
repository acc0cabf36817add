export type ShiftRoutes = {
  ShiftDetail: { shiftId: string };
};
