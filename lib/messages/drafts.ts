import { z } from 'zod';

export const MESSAGE_DRAFT_KIND = 'message';

const messageDraftSchema = z.object({
  id: z.string(),
  kind: z.literal(MESSAGE_DRAFT_KIND),
  data: z.object({ conversationId: z.string(), body: z.string() }),
});

export function findMessageDraft(
  drafts: Readonly<Record<string, unknown>>,
  conversationId: string,
): { id: string; body: string } | undefined {
  const draft = Object.values(drafts)
    .map((candidate) => messageDraftSchema.safeParse(candidate).data)
    .find((candidate) => candidate?.data.conversationId === conversationId);
  return draft && { id: draft.id, body: draft.data.body };
}
