import { randomUUID } from 'node:crypto';

import { createCaseReadHandlers } from './caseReads';
import { createCaseWriteHandlers } from './caseWrites';
import { createCustomerHandlers } from './customers';
import {
  createFakeDatabase,
  type Account,
  type Handlers,
  type RequestContext,
  type RequestName,
} from './fakeDatabase';
import { createNoteHandlers } from './notes';
import { createProductHandlers } from './products';
import { createStaffHandlers } from './staff';
import type { LiveEvent, Profile, Store } from '../../../mobile/src/domain/models';
import type { CrmApi } from '../../../mobile/src/services/api/CrmApi';

type Transport = (
  name: RequestName,
  parameters: unknown[],
  handleRequest: () => unknown,
) => unknown;

const directTransport: Transport = (_name, _parameters, handleRequest) => handleRequest();

/** Drops undefined properties, as JSON does for a request body. */
function omitUndefined(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).filter(([, property]) => property !== undefined));
}

function copyAsJson(value: unknown): unknown {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

export function buildStore(name: string): Store {
  return {
    id: randomUUID(),
    code: name.toUpperCase(),
    name,
    city: 'Bengaluru',
    time_zone: 'Asia/Kolkata',
  };
}

/** The server's rules in memory. The contract suite keeps it equal to the real server. */
export class FakeBackend {
  readonly database = createFakeDatabase();
  /** Clearing it expires every session. */
  readonly validTokens = new Set<string>();
  private readonly subscribers = new Map<(event: LiveEvent) => void, Profile>();

  createAccount(store: Store, displayName: string, role: Profile['role'] = 'agent'): Account {
    const id = randomUUID();
    const profile = {
      id,
      email: `${id}@example.com`,
      display_name: displayName,
      role,
      active: true,
      store_id: store.id,
      store,
    };
    const account = { profile, password: randomUUID() };
    this.database.accounts.push(account);
    return account;
  }

  /** With the default transport, the calls bypass sessions and the phone's network. */
  createApi(user: Profile, transport = directTransport): CrmApi {
    const handlers = this.createHandlers(user) as Record<
      RequestName,
      (...parameters: unknown[]) => unknown
    >;
    const requests = Object.entries(handlers).map(([name, handler]) => {
      const sendRequest = (...parameters: unknown[]) =>
        Promise.resolve().then(() =>
          transport(name as RequestName, parameters, () =>
            copyAsJson(handler(...parameters.map(omitUndefined))),
          ),
        );
      return [name, sendRequest];
    });
    return {
      ...(Object.fromEntries(requests) as Pick<CrmApi, RequestName>),
      getImageSource: (attachmentId, variant) => ({
        uri: `https://example.com/attachments/${attachmentId}/${variant}`,
        headers: {},
        cacheKey: `${attachmentId}-${variant}`,
      }),
      subscribeToEvents: (listener) => {
        this.subscribers.set(listener, user);
        listener({ type: 'ready' });
        return () => this.subscribers.delete(listener);
      },
    };
  }

  private createHandlers(user: Profile): Handlers<RequestName> {
    const { database } = this;
    const context: RequestContext = {
      database,
      user,
      publishEvent: (buildEvent) => {
        for (const [listener, subscriber] of this.subscribers) {
          const event = buildEvent(subscriber);
          if (event) listener(event);
        }
      },
    };
    return {
      ...createStaffHandlers(context),
      ...createCustomerHandlers(context),
      ...createCaseReadHandlers(context),
      ...createCaseWriteHandlers(context),
      ...createProductHandlers(context),
      ...createNoteHandlers(context),
      listCategories: () => database.categories,
      listNoteTemplates: () => database.noteTemplates,
    };
  }
}
