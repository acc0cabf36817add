import { useTranslation } from 'react-i18next';

import { useTimeFormatter } from './useTime';

const NO_BREAK_SPACE = '\u00a0';

interface Times {
  clockInAt: string;
  clockOutAt?: string | null;
}

/** Returns a function that gives "9 am to 11:30 am (2 h 30 min)", or "From 9 am". */
export function useWorkedTimesText(): (times: Times) => string {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  return ({ clockInAt, clockOutAt }) => {
    if (!clockOutAt) return t('clockOut.times.since', { time: formatter.formatTime(clockInAt) });
    const duration = formatter.formatDuration(Date.parse(clockOutAt) - Date.parse(clockInAt));
    return `${formatter.formatSpan(clockInAt, clockOutAt)} (${duration.replaceAll(' ', NO_BREAK_SPACE)})`;
  };
}
