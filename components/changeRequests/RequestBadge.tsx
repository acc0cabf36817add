import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { ChangeRequest } from '@/lib/portal/changeRequests';

type Status = ChangeRequest['status'];

const STYLES: Record<Status, Omit<BadgeProps, 'label'>> = {
  pending: { tone: 'warning', icon: 'clock' },
  approved: { tone: 'success', icon: 'check' },
  declined: { tone: 'danger', icon: 'x' },
  withdrawn: { tone: 'neutral', icon: 'corner-up-left' },
};

export function RequestBadge({ status, label }: { status: Status; label: string }): ReactElement {
  return <Badge {...STYLES[status]} label={label} />;
}
