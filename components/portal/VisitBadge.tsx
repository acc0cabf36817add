import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { VisitState } from '@/lib/portal/visits';

const STYLES: Record<VisitState, Omit<BadgeProps, 'label'>> = {
  scheduled: { tone: 'neutral', icon: 'calendar' },
  notStarted: { tone: 'warning', icon: 'clock' },
  in_progress: { tone: 'success', icon: 'map-pin' },
  completed: { tone: 'success', icon: 'check' },
  missed: { tone: 'warning', icon: 'alert-circle' },
  cancelled: { tone: 'danger', icon: 'x' },
};

export function VisitBadge({ state }: { state: VisitState }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...STYLES[state]} label={t(`portal.visits.states.${state}`)} />;
}
