import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { SEVERITY_TONES, type Severity } from '@/lib/incidents/incident';

export function SeverityBadge({ severity }: { severity: Severity }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      icon="alert-triangle"
      tone={SEVERITY_TONES[severity]}
      label={t('incidents.severityBadge', { severity: t(`incidents.severities.${severity}`) })}
    />
  );
}
