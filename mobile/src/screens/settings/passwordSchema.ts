import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import { countCodePoints } from '../../domain/text';

const minPasswordLength = 8;
const maxPasswordBytes = 72;

export function buildPasswordSchema(t: TFunction) {
  return z
    .object({
      currentPassword: z.string().min(1, t('account.password.currentRequired')),
      newPassword: z
        .string()
        .refine(
          (password) => countCodePoints(password) >= minPasswordLength,
          t('account.password.tooShort'),
        )
        .refine(
          (password) => new TextEncoder().encode(password).length <= maxPasswordBytes,
          t('account.password.tooLong'),
        ),
      confirmation: z.string(),
    })
    .refine(({ newPassword, confirmation }) => newPassword === confirmation, {
      path: ['confirmation'],
      message: t('account.password.mismatch'),
    });
}

export type PasswordValues = z.infer<ReturnType<typeof buildPasswordSchema>>;
