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

export function ShiftStatusBadge({ status }: { status: Shift['status'] }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...APPEARANCES[status]} label={t(`shifts.status.${status}`)} />;
}
