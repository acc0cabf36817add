import type { Schemas } from '@/lib/api/types';

export type Conversation = Schemas['Conversation'];
export type Message = Schemas['Message'];
export type ReadCursor = Schemas['ReadCursor'];
export type Participant = Schemas['Participant'];
export type ParticipantsById = Readonly<Record<string, Participant>>;
