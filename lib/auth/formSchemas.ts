import type { TFunction } from 'i18next';
import { z } from 'zod';

import { countCodePoints } from '@/lib/text';

import type { AccountName } from './routes';

export const MIN_PASSWORD_LENGTH = 12;
const PASSWORD_CODE_LENGTH = 8;

export function buildAccountFields(t: TFunction): Record<keyof AccountName, z.ZodString> {
  return {
    orgCode: z.string().trim().min(1, t('auth.orgCodeRequired')),
    username: z.string().trim().min(1, t('auth.usernameRequired')),
  };
}

export function buildNewPasswordField(t: TFunction): z.ZodType<string, string> {
  return z.string().refine((password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH, {
    message: t('auth.passwordTooShort', { length: MIN_PASSWORD_LENGTH }),
  });
}

/** Accepts the code with the spaces or hyphens that people type or paste. */
export function buildPasswordCodeField(t: TFunction): z.ZodType<string, string> {
  return z
    .string()
    .overwrite((code) => code.replace(/\D/g, ''))
    .length(PASSWORD_CODE_LENGTH, t('auth.reset.codeLength', { length: PASSWORD_CODE_LENGTH }));
}
