import { useProfile, useSession } from './useSession';
import {
  getCaseFormValues,
  selectPermittedCaseChanges,
  selectUnsavedCaseChanges,
  type CaseFormValues,
} from '../domain/caseForm';
import { getCustomerFormValues, type CustomerFormValues } from '../domain/customerForm';
import { selectChanges } from '../domain/formValues';
import type { CaseDetail, Customer } from '../domain/models';
import { cacheSavedCase, cacheSavedCustomer } from '../services/cache/cacheUpdates';
import type { FormDraftStore } from '../state/formDrafts';

export interface VersionedResource {
  id: string;
  created_at: string;
  updated_at: string;
}

/** Connects the shared form hooks to one kind of resource. Each request caches its response. */
export interface FormAdapter<Resource, Values> {
  drafts: FormDraftStore<Values>;
  getFormValues(resource: Resource): Values;
  getCaseNumber?(resource: Resource): string;
  /** Omits the changes that `resource` has already. */
  selectUnsavedChanges(resource: Resource, changes: Partial<Values>): Partial<Values>;
  /** Omits the changes that the user cannot make to `resource`. */
  selectPermittedChanges(resource: Resource, changes: Partial<Values>): Partial<Values>;
  fetchResource(id: string): Promise<Resource>;
  createResource(values: Values, idempotencyKey: string): Promise<Resource>;
  updateResource(version: VersionedResource, changes: Partial<Values>): Promise<Resource>;
}

/** Returns the part of `changes` that a form editing `resource` can still save. */
export function rebaseChanges<Resource, Values>(
  adapter: FormAdapter<Resource, Values>,
  resource: Resource,
  changes: Partial<Values>,
): Partial<Values> {
  return adapter.selectPermittedChanges(resource, adapter.selectUnsavedChanges(resource, changes));
}

export function useCaseFormAdapter(): FormAdapter<CaseDetail, CaseFormValues> {
  const { api, queryClient, caseDrafts } = useSession();
  const profile = useProfile();

  function cacheResponse(savedCase: CaseDetail) {
    cacheSavedCase(queryClient, savedCase);
    return savedCase;
  }

  return {
    drafts: caseDrafts,
    getFormValues: getCaseFormValues,
    getCaseNumber: (savedCase) => savedCase.case_number,
    selectUnsavedChanges: (savedCase, changes) =>
      selectUnsavedCaseChanges(savedCase, changes, profile.id),
    selectPermittedChanges: selectPermittedCaseChanges,
    fetchResource: (id) => api.getCase(id).then(cacheResponse),
    // The server sets the status and the assignee of a new case.
    createResource: ({ status, note, assignee_id, ...newCase }, idempotencyKey) =>
      api.createCase(newCase, idempotencyKey).then(cacheResponse),
    updateResource: ({ id, updated_at }, changes) =>
      api.updateCase(id, { ...changes, updated_at }).then(cacheResponse),
  };
}

export function useCustomerFormAdapter(): FormAdapter<Customer, CustomerFormValues> {
  const { api, queryClient, customerDrafts } = useSession();

  function cacheResponse(customer: Customer) {
    cacheSavedCustomer(queryClient, customer);
    return customer;
  }

  return {
    drafts: customerDrafts,
    getFormValues: getCustomerFormValues,
    selectUnsavedChanges: (customer, changes) =>
      selectChanges(getCustomerFormValues(customer), changes),
    selectPermittedChanges: (_customer, changes) => changes,
    fetchResource: (id) => api.getCustomer(id).then(cacheResponse),
    createResource: (values, idempotencyKey) =>
      api.createCustomer(values, idempotencyKey).then(cacheResponse),
    updateResource: ({ id, updated_at }, changes) =>
      api.updateCustomer(id, { ...changes, updated_at }).then(cacheResponse),
  };
}
