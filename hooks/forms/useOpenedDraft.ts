import { useState } from 'react';

import { useRecord, useRecordList } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { isDraftFor, listFormDrafts, type FormDraft } from '@/lib/forms/draft';
import type { FormRoutes } from '@/lib/forms/routes';
import { findTemplateVersion } from '@/lib/forms/shiftForms';

/**
 * Returns the target's stored draft, or a new one of the template's latest version, as it was when
 * the screen opened. Returns null when there is no draft and the template is not cached.
 */
export function useOpenedDraft({ draftId, ...target }: FormRoutes['FormRunner']): FormDraft | null {
  const { adapters, drafts, serverClock } = useUserServices();
  const template = useRecord('formTemplates', target.templateId);
  const versions = useRecordList('formTemplateVersions');

  const [draft] = useState(() => {
    const storedDraft = listFormDrafts(Object.values(drafts.getState().drafts)).find((candidate) =>
      draftId ? candidate.id === draftId : isDraftFor(candidate, target),
    );
    if (storedDraft) return storedDraft;
    const templateVersion = findTemplateVersion(versions, target.templateId, template?.version);
    if (!templateVersion) return null;
    return {
      id: adapters.crypto.createUuid(),
      templateVersion,
      clientId: target.clientId,
      shiftId: target.shiftId,
      createdAt: serverClock.getIsoNow(),
      inputs: {},
    };
  });
  return draft;
}
