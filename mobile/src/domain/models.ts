import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Attachment = Schemas['Attachment'];
export type CallOutcome = Schemas['CallOutcome'];
export type CaseCounts = Schemas['CaseCounts'];
export type CaseDetail = Schemas['CaseDetail'];
export type CaseList = Schemas['CaseList'];
export type CasePatch = Schemas['CasePatch'];
export type CasePriority = Schemas['CasePriority'];
export type CaseProduct = Schemas['CaseProduct'];
export type CaseScope = Schemas['CaseScope'];
export type CaseStatus = Schemas['CaseStatus'];
export type CaseSummary = Schemas['CaseSummary'];
export type CaseType = Schemas['CaseType'];
export type Category = Schemas['Category'];
export type Customer = Schemas['Customer'];
export type CustomerContact = Schemas['CustomerContact'];
export type CustomerHistory = Schemas['CustomerHistory'];
export type CustomerPatch = Schemas['CustomerPatch'];
export type FieldErrorCode = Schemas['FieldErrorCode'];
export type FollowUpState = Schemas['FollowUpState'];
export type LoginRequest = Schemas['LoginRequest'];
export type NewCase = Schemas['NewCase'];
export type NewCaseProduct = Schemas['NewCaseProduct'];
export type NewCustomer = Schemas['NewCustomer'];
export type NewNote = Schemas['NewNote'];
export type Note = Schemas['Note'];
export type NoteList = Schemas['NoteList'];
export type NoteTemplate = Schemas['NoteTemplate'];
export type PasswordChange = Schemas['PasswordChange'];
export type Product = Schemas['Product'];
export type Profile = Schemas['Profile'];
export type Reassignment = Schemas['Reassignment'];
export type ReassignmentResult = Schemas['ReassignmentResult'];
export type Role = Schemas['Role'];
export type StaffMember = Schemas['StaffMember'];
export type StatusChange = Schemas['StatusChange'];
export type Store = Schemas['Store'];
export type Tokens = Schemas['Tokens'];
export type Workload = Schemas['Workload'];
export type ErrorBody = Schemas['Error'];
export type LiveEvent = Schemas['Event'];
export type ServerErrorCode = Schemas['ErrorCode'];

export type OpenCaseStatus = Exclude<CaseStatus, 'closed'>;

export const caseTypes = ['complaint', 'request', 'enquiry'] as const satisfies CaseType[];
export const casePriorities = ['low', 'medium', 'high'] as const satisfies CasePriority[];
export const openCaseStatuses = [
  'new',
  'in_progress',
  'on_hold',
  'resolved',
] as const satisfies CaseStatus[];
export const callOutcomes = [
  'reached',
  'no_answer',
  'call_back_later',
] as const satisfies CallOutcome[];
