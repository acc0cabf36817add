import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';
import { formatPhoneNumber } from '@/lib/people/phoneNumbers';

export type ContactForm = Record<'phone' | 'email' | 'currentPassword', string>;

export function buildContactForm({ phone, email }: Schemas['Profile']): ContactForm {
  return { phone: formatPhoneNumber(phone ?? ''), email: email ?? '', currentPassword: '' };
}

/** The server validates the phone number and email address. */
export function buildContactSchema(
  t: TFunction,
  initial: ContactForm,
): z.ZodType<ContactForm, ContactForm> {
  return z
    .object({ phone: z.string().trim(), email: z.string().trim(), currentPassword: z.string() })
    .refine((form) => form.email === initial.email || form.currentPassword !== '', {
      path: ['currentPassword'],
      message: t('auth.passwordRequired'),
    });
}

/** Sends only what was edited, so that a change from another device is not undone. */
export function buildContactChanges(
  form: ContactForm,
  initial: ContactForm,
): Schemas['OwnContactDetails'] {
  return {
    ...(form.phone !== initial.phone && { phone: form.phone || null }),
    ...(form.email !== initial.email && {
      email: form.email || null,
      currentPassword: form.currentPassword,
    }),
  };
}
