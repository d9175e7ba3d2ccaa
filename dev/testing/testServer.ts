import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeCrmServer, writeTemporaryFile } from './nodeCrmServer';
import type { LocalFile } from '../../mobile/src/domain/localFile';
import type { Product, Role } from '../../mobile/src/domain/models';
import type { CrmApi } from '../../mobile/src/services/api/CrmApi';
import {
  buildDatabaseUrl,
  createDatabase,
  dropDatabase,
  runWithConnection,
  type RunSql,
} from '../server/database';
import {
  insertAccount,
  insertProduct,
  insertStaff,
  insertStore,
  type Login,
  type StaffAccount,
  type Store,
} from '../server/records';
import { buildServer, migrateDatabase, startServer } from '../server/serverProcess';

export interface TestStaff extends StaffAccount {
  api: CrmApi;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the Go server on a temporary database and a free loopback port. */
async function startDeployment() {
  const directory = await mkdtemp(path.join(tmpdir(), 'tillside-test-'));
  const databaseUrl = buildDatabaseUrl(`tillside_test_${randomUUID().replaceAll('-', '')}`);
  const settings = {
    DATABASE_URL: databaseUrl,
    DATABASE_MAX_CONNECTIONS: '4',
    JWT_SECRET: randomUUID(),
    LISTEN_ADDRESS: '127.0.0.1:0',
    ATTACHMENT_DIRECTORY: path.join(directory, 'attachments'),
    CORS_ALLOWED_ORIGINS: '*',
  };
  const cleanupSteps = [() => rm(directory, { recursive: true })];

  async function stopServer() {
    for (const runStep of cleanupSteps.splice(0).reverse()) await runStep();
  }

  try {
    await createDatabase(databaseUrl);
    cleanupSteps.push(() => dropDatabase(databaseUrl));
    const binaryPath = process.env.TEST_SERVER_BINARY ?? (await buildServer(directory));
    await migrateDatabase(binaryPath, databaseUrl);

    /** Starts one more server process on the same database and attachment directory. */
    const startInstance = async () => {
      const instance = await startServer(binaryPath, settings);
      cleanupSteps.push(instance.stopServer);
      return instance;
    };
    const { url } = await startInstance();
    return { url, databaseUrl, directory, startInstance, stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}

function generateLogin(name: string): Login {
  return { email: `${name}.${randomUUID().slice(0, 6)}@example.com`, password: randomUUID() };
}

export async function startTestServer() {
  const deployment = await startDeployment();
  const sessionControllers: AbortController[] = [];

  // One connection for each statement, so that a test may terminate the database's connections.
  const runSql: RunSql = (statement, values) =>
    runWithConnection(deployment.databaseUrl, (runStatement) => runStatement(statement, values));

  /** `apiUrl` selects a second instance or a proxy. */
  function createCrmServer(apiUrl = deployment.url) {
    return createNodeCrmServer(apiUrl, deployment.directory);
  }

  async function signIn({ email, password }: Login, apiUrl?: string): Promise<CrmApi> {
    const crmServer = createCrmServer(apiUrl);
    const tokens = await crmServer.createSession({ email, password });
    const controller = new AbortController();
    // Each concurrent request adds a listener, and Node warns above ten.
    setMaxListeners(Infinity, controller.signal);
    sessionControllers.push(controller);
    return crmServer.createApi({
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token,
      signal: controller.signal,
      saveRefreshToken: () => Promise.resolve(),
      onSessionRejected: () => undefined,
    });
  }

  function closeSessions() {
    sessionControllers.splice(0).forEach((controller) => controller.abort());
  }

  return {
    ...deployment,
    runSql,
    createCrmServer,
    signIn,
    createStore: (fields?: Partial<Store>) => insertStore(runSql, fields),
    createProduct: (fields?: Partial<Product>) => insertProduct(runSql, fields),

    async createStaff(store: Store, displayName: string, role: Role = 'agent'): Promise<TestStaff> {
      const account = await insertStaff(runSql, generateLogin(role), { store, displayName, role });
      return { ...account, api: await signIn(account) };
    },

    async createAccountWithoutStore(): Promise<Login> {
      const login = generateLogin('unlinked');
      await insertAccount(runSql, login);
      return login;
    },

    async createLocalFile(
      name: string,
      content: Uint8Array | string,
      mime = 'application/octet-stream',
    ): Promise<LocalFile> {
      const uri = await writeTemporaryFile(deployment.directory, content);
      return { uri, name, mime, sizeBytes: Buffer.byteLength(content) };
    },

    /** Returns the database to its freshly migrated state. */
    async clearData() {
      closeSessions();
      await runSql('TRUNCATE stores, accounts, products, login_attempts RESTART IDENTITY CASCADE');
    },

    /** Stops every instance, and removes the database and all files. */
    async stopServer() {
      closeSessions();
      await deployment.stopServer();
    },
  };
}
