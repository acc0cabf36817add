export const today = {
  greetings: {
    morning: 'Morning, {{name}}',
    afternoon: 'Hello, {{name}}',
    evening: 'Evening, {{name}}',
  },
  openShift: 'Open shift',
  chooseDay: 'Choose a day',
  shiftCount_zero: 'no shifts',
  shiftCount_one: '1 shift',
  shiftCount_other: '{{count}} shifts',
  untilAt: 'Until {{end}} · {{address}}',
  emptyToday: 'No shifts today',
  emptyDay: 'No shifts this day',
  emptyMessage: 'Shifts show here when your coordinator adds them to your roster.',
} as const;
