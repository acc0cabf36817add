import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TeamNotes } from '@/components/notes/TeamNotes';
import { DayPane } from '@/components/team/DayPane';
import { ReviewPane } from '@/components/team/ReviewPane';
import { TabScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useOpenIncidents } from '@/hooks/useIncidents';
import { useReviewCount } from '@/hooks/useReviewCount';

const PANES = { review: ReviewPane, shifts: DayPane, notes: TeamNotes };
const MAX_SHOWN_COUNT = 99;

type PaneName = keyof typeof PANES;

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const [paneName, setPaneName] = useState<PaneName>('review');
  const count = useReviewCount();
  const overline = count > MAX_SHOWN_COUNT ? t('team.needYouMany') : t('team.needYou', { count });
  // Offline, a count of zero may only mean that the incidents have not loaded.
  const isCountKnown = useOpenIncidents().isSuccess || count > 0;
  const Pane = PANES[paneName];
  return (
    <TabScreen
      title={t('team.title')}
      overline={isCountKnown ? overline : undefined}
      isScrollable={false}
    >
      <View style={styles.panes}>
        <SegmentedControl<PaneName>
          label={t('team.panesLabel')}
          options={(Object.keys(PANES) as PaneName[]).map((value) => ({
            value,
            label: t(`team.panes.${value}`),
          }))}
          value={paneName}
          onChange={setPaneName}
        />
      </View>
      <Pane />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  panes: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
