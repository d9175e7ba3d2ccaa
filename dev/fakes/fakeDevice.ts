import { randomUUID } from 'node:crypto';

import { createFakeCamera } from './fakeCamera';
import { createFakeFileStorage } from './fakeFileStorage';
import { MemoryStorage } from './MemoryStorage';
import type { LocalFile } from '../../mobile/src/domain/localFile';
import type { DeviceServices } from '../../mobile/src/services/device/deviceServices';
import type { NetworkMonitor } from '../../mobile/src/services/device/networkMonitor';

/** A phone for Jest tests. Its storage outlives a restart of the app. */
export function createFakeDevice(networkMonitor: NetworkMonitor) {
  return {
    camera: createFakeCamera(),
    dialer: {
      canPlaceCalls: jest.fn(() => Promise.resolve(true)),
      openDialer: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
    },
    filePicker: { pickFiles: jest.fn(() => Promise.resolve<LocalFile[]>([])) },
    fileStorage: createFakeFileStorage(),
    haptics: { signalSuccess: jest.fn(() => Promise.resolve()) },
    keyValueStorage: new MemoryStorage(),
    networkMonitor,
    photoCompressor: {
      compressPhoto: jest.fn((uri: string) => Promise.resolve({ uri, sizeBytes: 400_000 })),
    },
    secureStorage: new MemoryStorage(),
    sharing: {
      shareText: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
      shareFile: jest.fn<Promise<void>, [LocalFile]>().mockResolvedValue(),
      openFile: jest.fn<Promise<void>, [LocalFile]>().mockResolvedValue(),
    },
    generateUuid: () => randomUUID(),
  } satisfies DeviceServices;
}
