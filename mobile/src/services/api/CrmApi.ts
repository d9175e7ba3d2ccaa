import type { CalendarDate } from '../../domain/calendarDate';
import type { LocalFile } from '../../domain/localFile';
import type {
  Attachment,
  CaseCounts,
  CaseDetail,
  CaseList,
  CasePatch,
  CaseProduct,
  CaseScope,
  CaseType,
  Category,
  Customer,
  CustomerHistory,
  CustomerPatch,
  LiveEvent,
  LoginRequest,
  NewCase,
  NewCaseProduct,
  NewCustomer,
  NewNote,
  Note,
  NoteList,
  NoteTemplate,
  OpenCaseStatus,
  PasswordChange,
  Product,
  Profile,
  Reassignment,
  ReassignmentResult,
  StaffMember,
  StatusChange,
  Tokens,
  Workload,
} from '../../domain/models';

export interface CaseQuery {
  scope: CaseScope;
  customerId?: string;
  assigneeId?: string;
  types?: CaseType[];
  statuses?: OpenCaseStatus[];
  from?: CalendarDate;
  to?: CalendarDate;
  isFollowUpDue?: boolean;
  searchText?: string;
}

/** Receives the transferred fraction of a file, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface AttachmentUpload {
  noteId: string;
  attachmentId: string;
  file: LocalFile;
  onProgress: ProgressListener;
}

/** The calls of one signed-in user. Every promise rejects with a `CrmError`. */
export interface CrmApi {
  getProfile(): Promise<Profile>;
  changePassword(change: PasswordChange): Promise<void>;
  listStaff(): Promise<StaffMember[]>;
  listWorkloads(): Promise<Workload[]>;
  listCategories(): Promise<Category[]>;
  listNoteTemplates(): Promise<NoteTemplate[]>;

  findCustomerByMobile(mobile: string): Promise<Customer | null>;
  getCustomer(customerId: string): Promise<Customer>;
  getCustomerHistory(customerId: string, cursor?: string): Promise<CustomerHistory>;
  createCustomer(customer: NewCustomer, idempotencyKey: string): Promise<Customer>;
  updateCustomer(customerId: string, patch: CustomerPatch): Promise<Customer>;

  listCases(query: CaseQuery, cursor?: string): Promise<CaseList>;
  countCases(scope: 'store' | 'mine'): Promise<CaseCounts>;
  getCase(caseId: string): Promise<CaseDetail>;
  getCaseByNumber(caseNumber: string): Promise<CaseDetail>;
  createCase(newCase: NewCase, idempotencyKey: string): Promise<CaseDetail>;
  updateCase(caseId: string, patch: CasePatch): Promise<CaseDetail>;
  changeCaseStatus(
    caseId: string,
    change: StatusChange,
    idempotencyKey: string,
  ): Promise<CaseDetail>;
  reassignCases(reassignment: Reassignment, idempotencyKey: string): Promise<ReassignmentResult>;

  lookUpProduct(code: string): Promise<Product>;
  addCaseProduct(
    caseId: string,
    product: NewCaseProduct,
    idempotencyKey: string,
  ): Promise<CaseProduct>;
  setCaseProductQuantity(
    caseId: string,
    caseProductId: string,
    quantity: number,
  ): Promise<CaseProduct>;
  removeCaseProduct(caseId: string, caseProductId: string): Promise<void>;

  listNotes(caseId: string, cursor?: string): Promise<NoteList>;
  createNote(caseId: string, note: NewNote, idempotencyKey: string): Promise<Note>;
  uploadAttachment(upload: AttachmentUpload): Promise<Attachment>;
  discardAttachment(attachmentId: string): Promise<void>;
  /** Saves the file in the phone's cache under its original name. */
  downloadAttachment(attachment: Attachment, onProgress: ProgressListener): Promise<LocalFile>;
  /**
   * Returns an expo-image source with the current access token. When loading it fails, call
   * `getProfile`, which renews an expired token, and request the source again.
   */
  getImageSource(
    attachmentId: string,
    variant: 'thumbnail' | 'content',
  ): { uri: string; headers: Record<string, string>; cacheKey: string };

  /** Reconnects until the returned function is called. Each connection starts with `ready`. */
  subscribeToEvents(listener: (event: LiveEvent) => void): () => void;
}

export interface SessionCredentials {
  refreshToken: string;
  /** Absent after a restart, because it is never stored. */
  accessToken?: string;
  /** Aborting it rejects every running and later call with the code `cancelled`. */
  signal: AbortSignal;
  /** Stores a rotated token. The client keeps the previous token when this rejects. */
  saveRefreshToken(refreshToken: string): Promise<void>;
  /** Called when the server refuses the refresh token. */
  onSessionRejected(code: 'invalid_token' | 'no_store'): void;
}

/** The calls that start and end a session, and the factory for those within one. */
export interface CrmServer {
  createSession(login: LoginRequest): Promise<Tokens>;
  getProfile(accessToken: string): Promise<Profile>;
  revokeSession(refreshToken: string): Promise<void>;
  createApi(credentials: SessionCredentials): CrmApi;
}
