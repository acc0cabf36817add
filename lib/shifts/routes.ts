export type ShiftRoutes = {
  ShiftDetail: { shiftId: string };
  ClockOut: { shiftId: string };
  TeamShift: { shiftId: string };
  AcceptShiftReviews: undefined;
};
