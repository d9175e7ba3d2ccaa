import { z } from 'zod/v3';

import { caseFormSchema, type CaseFormValues } from '../domain/caseForm';
import type { CustomerFormValues } from '../domain/customerForm';
import type { KeyValueStorage } from '../services/device/keyValueStorage';
import { openRecordStore, type RecordStore } from '../services/storage/recordStore';

export interface FormDraft<Values> {
  idempotencyKey: string;
  /** Identifies the forms that restore this draft. The scope of an edit is the resource's id. */
  scopes: string[];
  /** Only what the user entered, so that a draft puts no copy of the resource on disk. */
  changes: Partial<Values>;
  /** The `updated_at` that an edit started from. */
  updatedAt?: string;
  /** Identifies an edited case in the list of drafts, also when the case cannot be fetched. */
  caseNumber?: string;
  /** The values of each creation request so far. The server may have committed any of them. */
  submissions?: Partial<Values>[];
  /** Set when the changes were typed in a creation form whose request had already succeeded. */
  isFromCreationForm?: boolean;
}

/** Drafts keyed by their idempotency key. */
export type FormDraftStore<Values> = RecordStore<FormDraft<Values>>;

const draftSchema = z.object({
  idempotencyKey: z.string(),
  scopes: z.array(z.string()),
  updatedAt: z.string().optional(),
  caseNumber: z.string().optional(),
  isFromCreationForm: z.boolean().optional(),
});

// A draft holds text as typed, so these schemas have no length or format rules.
const caseChangesSchema = caseFormSchema
  .extend({ customer_id: z.string(), title: z.string(), description: z.string(), note: z.string() })
  .partial();

const customerChangesSchema = z
  .object({
    name: z.string(),
    mobile: z.string(),
    email: z.string(),
    city: z.string(),
    loyalty_id: z.string(),
  })
  .partial();

export function openCaseDraftStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<FormDraftStore<CaseFormValues>> {
  return openRecordStore(storage, `users/${userId}/caseDrafts`, {
    schema: draftSchema.extend({
      changes: caseChangesSchema,
      submissions: z.array(caseChangesSchema).optional(),
    }),
    migrations: [],
  });
}

export function openCustomerDraftStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<FormDraftStore<CustomerFormValues>> {
  return openRecordStore(storage, `users/${userId}/customerDrafts`, {
    schema: draftSchema.extend({
      changes: customerChangesSchema,
      submissions: z.array(customerChangesSchema).optional(),
    }),
    migrations: [],
  });
}

const creationScopePrefix = 'new/';

/** `identity` is the customer's id for a new case, and the mobile number for a new customer. */
export function buildCreationScope(identity: string): string {
  return creationScopePrefix + identity;
}

export function findCreationIdentity(scopes: string[]): string | undefined {
  const creationScope = scopes.find((scope) => scope.startsWith(creationScopePrefix));
  return creationScope?.slice(creationScopePrefix.length);
}

/** Returns undefined for the draft of a creation form. */
export function getEditedResourceId<Values>(draft: FormDraft<Values>): string | undefined {
  return draft.updatedAt === undefined ? undefined : draft.scopes[0];
}

export function findFormDraft<Values>(
  store: FormDraftStore<Values>,
  scopes: string[],
): FormDraft<Values> | undefined {
  return Object.values(store.getState()).find((draft) =>
    draft.scopes.some((scope) => scopes.includes(scope)),
  );
}
