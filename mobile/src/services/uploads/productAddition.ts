import { z } from 'zod/v3';

import type { ServerErrorCode } from '../../domain/models';
import { CrmError, getRefusalCode, isServerErrorCode } from '../api/CrmError';
import type { StorageFormat } from '../storage/storageFormat';

const refusalSchema = z.object({
  code: z.custom<ServerErrorCode>(isServerErrorCode),
  /** The field of `product` that the server refused, if any. */
  field: z.string().optional(),
});

const productAdditionSchema = z.object({
  idempotencyKey: z.string(),
  sequenceNumber: z.number(),
  caseId: z.string(),
  caseNumber: z.string(),
  product: z.object({ code: z.string(), quantity: z.number(), allow_unknown_product: z.boolean() }),
  /** Why sending stopped. Only the user resumes it. */
  refusal: refusalSchema.optional(),
});

export type AdditionRefusal = z.infer<typeof refusalSchema>;
export type ProductAddition = z.infer<typeof productAdditionSchema>;

export const productAdditionFormat: StorageFormat<ProductAddition> = {
  schema: productAdditionSchema,
  migrations: [],
};

/** Returns the additions oldest first. */
export function sortAdditions(additionsByKey: Record<string, ProductAddition>): ProductAddition[] {
  return Object.values(additionsByKey).sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

export function isAdditionPending({ refusal }: ProductAddition): boolean {
  return refusal === undefined;
}

/** Returns undefined when a later attempt may succeed. */
export function getAdditionRefusal(error: unknown): AdditionRefusal | undefined {
  const code = getRefusalCode(error);
  if (code === undefined || !(error instanceof CrmError)) return undefined;
  return { code, field: Object.keys(error.details.fields ?? {})[0] };
}
