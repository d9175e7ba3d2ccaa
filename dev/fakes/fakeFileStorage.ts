import type { FileStorage } from '../../mobile/src/services/device/fileStorage';

/** Tracks which files exist. It holds no bytes. */
export function createFakeFileStorage() {
  const storedPaths = new Set<string>();
  const fileStorage = {
    storeFile: jest.fn((_sourceUri: string, relativePath: string) => {
      storedPaths.add(relativePath);
      return Promise.resolve();
    }),
    hasFile: (relativePath) => storedPaths.has(relativePath),
    resolveUri: (relativePath) => `file:///documents/${relativePath}`,
    deleteFile: (relativePath) => void storedPaths.delete(relativePath),
    clearCaches: jest.fn(() => Promise.resolve()),
  } satisfies FileStorage;
  return { ...fileStorage, storedPaths };
}
