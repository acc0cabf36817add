import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePreferences } from '@/hooks/usePreferences';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const [{ appearance }, updatePreferences] = usePreferences();
  return (
    <Section title={t('profile.sections.appearance')}>
      <SegmentedControl
        label={t('profile.sections.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`profile.appearances.${value}`) }))}
        value={appearance}
        onChange={(value) => updatePreferences({ appearance: value })}
      />
    </Section>
  );
}
