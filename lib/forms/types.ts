import type { Schemas } from '@/lib/api/types';

export type FormTemplate = Schemas['FormTemplate'];
export type FormTemplateVersion = Schemas['FormTemplateVersion'];
export type FormKind = FormTemplate['kind'];
export type FormDefinition = Schemas['FormDefinition'];
export type FormSection = Schemas['FormSection'];
export type FormField = Schemas['FormField'];
export type FieldType = FormField['type'];
export type FormCondition = Schemas['FormCondition'];
export type FormResponse = Schemas['FormResponse'];
export type FormAddendum = Schemas['FormAddendum'];

/** Values by field id. */
export type Answers = Record<string, unknown>;

export type AnswerError = 'required' | 'invalid' | 'below_minimum' | 'above_maximum' | 'unexpected';

export type SignatureAnswer = { path: string } | { name: string };
