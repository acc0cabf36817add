import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { AccountName } from './routes';

export const MIN_PASSWORD_LENGTH = 12;
export const PASSWORD_CODE_LENGTH = 8;

export function buildAccountFields(t: TFunction): Record<keyof AccountName, z.ZodString> {
  return {
    orgCode: z.string().trim().min(1, t('auth.orgCodeRequired')),
    username: z.string().trim().min(1, t('auth.usernameRequired')),
  };
}

export function buildNewPasswordField(t: TFunction): z.ZodType<string, string> {
  // The server counts code points, and an emoji is two UTF-16 units.
  return z.string().refine((password) => [...password].length >= MIN_PASSWORD_LENGTH, {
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
