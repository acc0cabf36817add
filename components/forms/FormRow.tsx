import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftRow } from '@/components/notes/DraftRow';
import { SyncStateBadge } from '@/components/sync/SyncStateBadge';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { useSyncState } from '@/hooks/useOutbox';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useTimeFormatter } from '@/hooks/useTime';
import type { FormDraft, FormTarget } from '@/lib/forms/draft';
import type { FormKind } from '@/lib/forms/types';
import { getClientName } from '@/lib/people/names';

const KIND_ICONS: Record<FormKind, IconName> = {
  checklist: 'check-square',
  assessment: 'clipboard',
  workflow: 'list',
};

interface NewFormRowProps {
  name: string;
  kind: FormKind;
  target: FormTarget;
  /** Replaces the kind's name. */
  subtitle?: string;
}

export function NewFormRow({ name, kind, target, subtitle }: NewFormRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      title={name}
      subtitle={subtitle ?? t(`forms.kinds.${kind}`)}
      onPress={() => navigation.navigate('FormRunner', target)}
    />
  );
}

interface FormDraftRowProps {
  draft: FormDraft;
  /** Set where the list mixes several clients. */
  showsClient?: boolean;
}

export function FormDraftRow({ draft, showsClient }: FormDraftRowProps): ReactElement {
  const navigation = useRootNavigation();
  const { id, clientId, shiftId, templateVersion } = draft;
  const { templateId, name } = templateVersion;
  const client = useRecord('clients', showsClient ? clientId : null);
  return (
    <DraftRow
      title={name}
      clientName={client && getClientName(client)}
      time={draft.createdAt}
      onPress={() =>
        navigation.navigate('FormRunner', { templateId, clientId, shiftId, draftId: id })
      }
    />
  );
}

export interface ResponseSummary {
  id: string;
  /** Undefined while neither the version nor the template is cached. */
  name?: string;
  submittedAt: string;
  authorName?: string;
}

export function FormResponseRow({ response }: { response: ResponseSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id, name, submittedAt, authorName } = response;
  const time = useTimeFormatter().formatDayAndTime(submittedAt);
  const syncState = useSyncState(id);
  return (
    <ListRow
      leading={<IconTile name="check" color="success" />}
      title={name ?? t('forms.form')}
      subtitle={`${authorName ?? t('forms.status.submitted')} · ${time}`}
      value={<SyncStateBadge state={syncState} />}
      onPress={() => navigation.navigate('FormResponse', { responseId: id })}
    />
  );
}
