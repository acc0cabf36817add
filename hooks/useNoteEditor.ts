import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { UploadDraft } from '@/lib/media/upload';
import {
  buildNotePayload,
  NOTE_DRAFT_KIND,
  noteDraftSchema,
  type NoteDraft,
} from '@/lib/notes/draft';
import {
  createNoteValues,
  createSubmissionSchema,
  getIncidentValues,
  isBlank,
  type NoteValues,
} from '@/lib/notes/noteForm';
import type { NoteRoutes } from '@/lib/notes/routes';
import { getCurrentIncident } from '@/lib/notes/thread';
import { getClientName } from '@/lib/people/names';

import { useClientOptions, type ClientOption } from './useClientOptions';
import { useClientRecord } from './useClientRecord';
import { useDraftSaver, type DraftSaveState } from './useDrafts';
import { useNoteThread } from './useNotes';
import { useUserServices } from './useServices';
import { useDefaultShiftId } from './useShifts';

export interface NoteEditor {
  /** The id that the note will have on the server. */
  noteId: string;
  /** Its `values` are those that the editor opened with; `form` holds the current ones. */
  draft: NoteDraft;
  /** Where the note's photos and files wait until it is submitted. */
  uploadDraft: UploadDraft;
  form: UseFormReturn<NoteValues>;
  saveState: DraftSaveState;
  /** Saves the draft even if it is blank. */
  saveDraft(): void;
  /** Staged files name their client, so there must be none. */
  chooseClient(client: ClientOption): void;
  /** Resolves once the note is in the outbox. */
  submit(): Promise<void>;
  discard(): Promise<void>;
}

export function useNoteEditor(params: NoteRoutes['NoteEditor']): NoteEditor {
  const { t } = useTranslation();
  const services = useUserServices();
  const { adapters, drafts, media, serverClock } = services;
  const [noteId] = useState(() => params.noteId ?? adapters.crypto.createUuid());
  const getDefaultShiftId = useDefaultShiftId();
  const [draft, setDraft] = useState(useInitialDraft(noteId, params));
  const isAddendum = draft.parentNoteId !== null;
  const resolver = useMemo(
    () => zodResolver(createSubmissionSchema(t, isAddendum, serverClock.getNow)),
    [isAddendum, serverClock, t],
  );
  const form = useForm({ defaultValues: draft.values, resolver, shouldFocusError: false });
  const { saveState, saveDraft: saveData } = useDraftSaver(NOTE_DRAFT_KIND, noteId);
  const saveDraft = useCallback(
    () => saveData({ ...draft, values: form.getValues() }),
    [draft, form, saveData],
  );

  useEffect(() => {
    // Once there is a draft, emptying the fields must empty it too.
    let hasDraft = false;
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        hasDraft ||= noteId in drafts.getState().drafts || !isBlank(values, isAddendum);
        if (hasDraft) saveDraft();
      },
    });
  }, [drafts, form, isAddendum, noteId, saveDraft]);

  // Android can kill the app behind the camera, and the photo then needs a draft to return to.
  useEffect(
    () =>
      media.onPickerOpen(({ draftId }) => {
        if (draftId === noteId) saveDraft();
      }),
    [media, noteId, saveDraft],
  );

  return {
    noteId,
    draft,
    uploadDraft: { draftId: noteId, target: { clientId: draft.clientId ?? undefined, noteId } },
    form,
    saveState,
    saveDraft,
    chooseClient({ id, name }) {
      if (id === draft.clientId) return;
      const newDraft = { ...draft, clientId: id, clientName: name };
      setDraft(newDraft);
      form.setValue('goals', []);
      form.setValue('shiftId', getDefaultShiftId(id) ?? null);
      if (!isBlank(form.getValues(), isAddendum) || saveState !== 'unsaved')
        saveData({ ...newDraft, values: form.getValues() });
    },
    submit: () =>
      services.submit({
        entity: 'note',
        recordId: noteId,
        payload: buildNotePayload({ ...draft, values: form.getValues() }, serverClock.getIsoNow()),
        dependsOn: draft.parentNoteId ?? undefined,
      }),
    discard: () => services.discardDraft(noteId),
  };
}

function useInitialDraft(noteId: string, params: NoteRoutes['NoteEditor']): NoteDraft {
  const { t } = useTranslation();
  const { drafts, serverClock } = useUserServices();
  const client = useClientRecord(params.clientId).record?.client;
  const clientOption = useClientOptions().find(({ id }) => id === params.clientId);
  const parent = useNoteThread(params.parentNoteId);
  const getDefaultShiftId = useDefaultShiftId();

  const [draft] = useState((): NoteDraft => {
    const storedDraft = noteDraftSchema.safeParse(drafts.getState().drafts[noteId]?.data).data;
    if (storedDraft) return storedDraft;
    const now = serverClock.getIsoNow();
    const type = parent.thread?.note.type ?? params.type ?? 'progress';
    const incident = parent.thread && getCurrentIncident(parent.thread);
    const { clientId = null, parentNoteId = null } = params;
    const clientName = client ? getClientName(client) : (clientOption?.name ?? parent.clientName);
    const defaultShiftId = clientId && !parentNoteId ? getDefaultShiftId(clientId) : undefined;
    return {
      clientId,
      clientName: clientId ? (clientName ?? t('notes.unknownClient')) : '',
      parentNoteId,
      createdAt: now,
      values: {
        ...createNoteValues(type, params.shiftId ?? defaultShiftId ?? null, now),
        ...(incident && getIncidentValues(incident)),
      },
    };
  });
  return draft;
}
