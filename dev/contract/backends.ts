import { randomUUID } from 'node:crypto';

import type { LocalFile } from '../../mobile/src/domain/localFile';
import type { Product, Role, Store } from '../../mobile/src/domain/models';
import type { CrmServer } from '../../mobile/src/services/api/CrmApi';
import { buildStore, FakeBackend } from '../fakes/server/FakeBackend';
import { createFakeCrmServer } from '../fakes/server/fakeCrmServer';
import { FakeNetwork } from '../fakes/server/FakeNetwork';
import { startTestServer, type TestStaff } from '../testing/testServer';

interface Backend {
  createCrmServer(): CrmServer;
  createStore(): Promise<Store>;
  createStaff(store: Store, displayName: string, role?: Role): Promise<TestStaff>;
  createProduct(product: Omit<Product, 'id'>): Promise<unknown>;
  createLocalFile(name: string, content: string): Promise<LocalFile>;
  stopServer(): Promise<void>;
}

function startFakeBackend(): Promise<Backend> {
  const backend = new FakeBackend();
  return Promise.resolve({
    createCrmServer: () => createFakeCrmServer(backend, new FakeNetwork()),
    createStore: () => Promise.resolve(buildStore('Indiranagar')),
    createStaff(store, displayName, role) {
      const account = backend.createAccount(store, displayName, role);
      return Promise.resolve({
        ...account,
        email: account.profile.email,
        api: backend.createApi(account.profile),
      });
    },
    createProduct: (product) =>
      Promise.resolve(backend.database.products.push({ id: randomUUID(), ...product })),
    createLocalFile: (name, content) =>
      Promise.resolve({
        uri: `file:///${name}`,
        name,
        mime: 'text/plain',
        sizeBytes: content.length,
      }),
    stopServer: () => Promise.resolve(),
  });
}

export const catalogProduct = { sku: 'MXG750', ean: '012345678905', name: 'Mixer', mrp: '3499.00' };

/** Each test gets a new store with these people. `outsider` works at another store. */
interface ContractContext extends Record<
  'agent' | 'colleague' | 'manager' | 'outsider',
  TestStaff
> {
  backend: Backend;
}

/** Defines the same tests for the in-memory fake and for the HTTP client with the Go server. */
export function describeContract(defineTests: (getContext: () => ContractContext) => void): void {
  describe.each<[string, () => Promise<Backend>]>([
    ['the fake', startFakeBackend],
    ['the Go server', startTestServer],
  ])('%s', (_name, startBackend) => {
    let backend: Backend;
    let context: ContractContext;

    beforeAll(async () => {
      backend = await startBackend();
      await backend.createProduct(catalogProduct);
    });

    afterAll(() => backend.stopServer());

    beforeEach(async () => {
      const [store, otherStore] = await Promise.all([backend.createStore(), backend.createStore()]);
      const [agent, colleague, manager, outsider] = await Promise.all([
        backend.createStaff(store, 'Kavya Iyer'),
        backend.createStaff(store, 'Rohit Verma'),
        backend.createStaff(store, 'Meera Nair', 'manager'),
        backend.createStaff(otherStore, 'Imran Sheikh', 'manager'),
      ]);
      context = { backend, agent, colleague, manager, outsider };
    });

    defineTests(() => context);
  });
}
