import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { useTimeFormatter } from '@/hooks/useTime';

interface DraftRowProps {
  title: string;
  /** Set in a list of drafts alone, where it replaces the word "Draft". */
  clientName?: string;
  time: string;
  onPress(): void;
}

/** An unfinished note, form or addendum. */
export function DraftRow({ title, clientName, time, onPress }: DraftRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  return (
    <ListRow
      leading={<IconTile name="edit-3" color="info" />}
      title={title}
      subtitle={`${clientName || t('notes.drafts.draft')} · ${formatter.formatDayAndTime(time)}`}
      onPress={onPress}
    />
  );
}
