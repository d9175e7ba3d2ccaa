import { randomUUID } from 'node:crypto';

import type {
  CaseDetail,
  Category,
  Customer,
  LiveEvent,
  NoteTemplate,
  Product,
  Profile,
} from '../../../mobile/src/domain/models';
import type { CrmApi } from '../../../mobile/src/services/api/CrmApi';

export interface Account {
  profile: Profile;
  password: string;
}

type DerivedCaseField =
  | 'assignee_name'
  | 'created_by_name'
  | 'customer'
  | 'follow_up_state'
  | 'notes_next_cursor'
  | 'can_edit'
  | 'can_reassign'
  | 'allowed_statuses'
  | 'resolution_note_required';

/** `notes` holds every note, newest first. */
export type CaseRecord = Omit<CaseDetail, DerivedCaseField>;

/** The fake server's tables. A test may change a row directly, as an administrator could. */
export interface FakeDatabase {
  accounts: Account[];
  customers: Customer[];
  cases: CaseRecord[];
  products: Product[];
  categories: Category[];
  noteTemplates: NoteTemplate[];
  idempotencyRecords: Map<string, { request: string; resourceId: string }>;
}

export interface RequestContext {
  database: FakeDatabase;
  user: Profile;
  /** Sends each subscriber the event that `buildEvent` returns for them, if any. */
  publishEvent(buildEvent: (subscriber: Profile) => LiveEvent | undefined): void;
}

export type RequestName = Exclude<keyof CrmApi, 'getImageSource' | 'subscribeToEvents'>;

/** Synchronous forms of the named `CrmApi` calls. */
export type Handlers<Name extends RequestName> = {
  [Key in Name]: (...parameters: Parameters<CrmApi[Key]>) => Awaited<ReturnType<CrmApi[Key]>>;
};

export function createFakeDatabase(): FakeDatabase {
  return {
    accounts: [],
    customers: [],
    cases: [],
    products: [],
    categories: [
      { type: 'complaint', name: 'General', hindi_name: 'सामान्य' },
      { type: 'complaint', name: 'Product quality', hindi_name: 'उत्पाद की गुणवत्ता' },
      { type: 'request', name: 'General', hindi_name: 'सामान्य' },
      { type: 'request', name: 'Exchange', hindi_name: 'एक्सचेंज' },
      { type: 'enquiry', name: 'General', hindi_name: 'सामान्य' },
    ],
    noteTemplates: [
      {
        id: randomUUID(),
        usage: 'resolution',
        language: 'en',
        title: 'Replacement given',
        body: 'Replacement given to the customer.',
      },
      {
        id: randomUUID(),
        usage: 'note',
        language: 'en',
        title: 'Bill checked',
        body: 'Checked the bill.',
      },
      {
        id: randomUUID(),
        usage: 'note',
        language: 'hi',
        title: 'बिल जाँचा',
        body: 'बिल जाँच लिया है।',
      },
    ],
    idempotencyRecords: new Map(),
  };
}
