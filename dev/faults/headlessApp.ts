import { existsSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { CrmServer } from '../../mobile/src/services/api/CrmApi';
import type { FileStorage } from '../../mobile/src/services/device/fileStorage';
import { createSessionStore } from '../../mobile/src/state/sessionStore';
import type { UserSession } from '../../mobile/src/state/userSession';
import { MemoryStorage } from '../fakes/MemoryStorage';
import { FakeNetwork } from '../fakes/server/FakeNetwork';
import type { Login } from '../server/records';

function createDiskFileStorage(directory: string): FileStorage {
  const resolvePath = (relativePath: string) => path.join(directory, relativePath);
  return {
    storeFile: (sourceUri, relativePath) =>
      rename(fileURLToPath(sourceUri), resolvePath(relativePath)),
    hasFile: (relativePath) => existsSync(resolvePath(relativePath)),
    resolveUri: (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
    deleteFile: (relativePath) => rmSync(resolvePath(relativePath), { force: true }),
    clearCaches: () => Promise.resolve(),
  };
}

export type HeadlessApp = Awaited<ReturnType<typeof startHeadlessApp>>;

/** Signs in with the app's real session, storage and upload queue, and no screens. */
export async function startHeadlessApp(
  server: CrmServer,
  { email, password }: Login,
  fileDirectory: string,
) {
  const device = {
    keyValueStorage: new MemoryStorage(),
    secureStorage: new MemoryStorage(),
    fileStorage: createDiskFileStorage(fileDirectory),
    networkMonitor: new FakeNetwork(),
  };
  let sessionStore = createSessionStore({ server, device });

  function getSession(): UserSession {
    const state = sessionStore.getState();
    if (state.status !== 'signedIn')
      throw new Error(`status must be signedIn, got ${state.status}`);
    return state.session;
  }

  await sessionStore.signIn({ email, password, keep_signed_in: true });
  getSession().uploadQueue.setOnline(true);

  return {
    fileStorage: device.fileStorage,
    getSession,
    stopApp: () => sessionStore.closeSession(),

    /** Abandons every running request, and starts again from storage. */
    async restartApp() {
      sessionStore.closeSession();
      sessionStore = createSessionStore({ server, device });
      await sessionStore.restoreSession();
      getSession().uploadQueue.setOnline(true);
    },
  };
}
