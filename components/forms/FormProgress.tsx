import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { FormSteps } from '@/hooks/forms/useFormSteps';
import { useClientRecord } from '@/hooks/useClientRecord';
import type { FormDraft } from '@/lib/forms/draft';
import { getClientName } from '@/lib/people/names';

interface FormProgressProps {
  draft: FormDraft;
  steps: FormSteps;
}

/** Says which form this is, whom it is for and how far it has come, and titles the step. */
export function FormProgress({ draft, steps }: FormProgressProps): ReactElement {
  const { t } = useTranslation();
  const client = useClientRecord(draft.clientId).record?.client;
  const { section, stepNumber, stepCount } = steps;
  const title = section?.title ?? t('forms.runner.reviewTitle');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Column gap="lg">
      <Card>
        <Row gap="md">
          {client && <Avatar name={getClientName(client)} />}
          <Column gap="none" fill>
            <Text variant="rowTitle">{draft.templateVersion.name}</Text>
            {client && (
              <Text variant="supporting">
                {t('forms.forClient', { name: getClientName(client) })}
              </Text>
            )}
          </Column>
        </Row>
        <ProgressBar label={t('forms.runner.progress')} fraction={stepNumber / stepCount} />
      </Card>
      <Column gap="xs">
        <Text variant="section">
          {t('forms.runner.step', { step: stepNumber, total: stepCount })}
        </Text>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {section?.description ? <Text variant="supporting">{section.description}</Text> : null}
      </Column>
    </Column>
  );
}
