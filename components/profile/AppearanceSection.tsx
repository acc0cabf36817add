import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppServices } from '@/hooks/useServices';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { appearance, update } = useStore(useAppServices().preferences);
  return (
    <Section title={t('profile.sections.appearance')}>
      <SegmentedControl
        label={t('profile.sections.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`profile.appearances.${value}`) }))}
        value={appearance}
        onChange={(value) =>
          void update({ appearance: value }).catch(() => showError(t('common.errors.storage')))
        }
      />
    </Section>
  );
}
