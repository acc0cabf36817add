import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { Shift } from '@/lib/shifts/shift';

const APPEARANCES: Record<Shift['status'], Omit<BadgeProps, 'label'>> = {
  scheduled: { tone: 'neutral', icon: 'calendar' },
  in_progress: { tone: 'warning', icon: 'play' },
  completed: { tone: 'success', icon: 'check' },
  missed: { tone: 'danger', icon: 'alert-circle' },
  cancelled: { tone: 'neutral', icon: 'slash' },
};

interface ShiftStatusBadgeProps {
  shift: Pick<Shift, 'status' | 'isFinishRequested'>;
}

export function ShiftStatusBadge({ shift }: ShiftStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { status, isFinishRequested } = shift;
  if (isFinishRequested) return <Badge tone="info" icon="clock" label={t('shifts.inReview')} />;
  return <Badge {...APPEARANCES[status]} label={t(`shifts.status.${status}`)} />;
}
