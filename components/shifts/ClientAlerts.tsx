import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Strong, Text } from '@/components/ui/Text';

/** An alert's topic, before its colon, is bold. */
export function ClientAlerts({ alerts }: { alerts: readonly string[] }): ReactElement | null {
  if (alerts.length === 0) return null;
  return (
    <Notice tone="danger">
      {alerts.map((alert, index) => {
        const topic = /^[^:]{1,40}:(?=\s)/.exec(alert)?.[0] ?? '';
        return (
          <Text key={index} variant="supporting" color="text">
            <Strong>{topic}</Strong>
            {alert.slice(topic.length)}
          </Text>
        );
      })}
    </Notice>
  );
}
