import type { QueryClient } from '@tanstack/react-query';

import { openFilterStore } from './filterStore';
import { openCaseDraftStore, openCustomerDraftStore } from './formDrafts';
import { openNoteDraftStore, openResolutionDraftStore, removeQueuedDrafts } from './noteDrafts';
import { openStartedCallStore } from './startedCall';
import type { CrmApi } from '../services/api/CrmApi';
import type { SessionDevice } from '../services/AppServices';
import { cacheCreatedNote, replaceCachedAttachment } from '../services/cache/cacheUpdates';
import { cacheSavedProduct } from '../services/cache/productCache';
import { openProductQueue } from '../services/uploads/productQueue';
import { openUploadQueue } from '../services/uploads/uploadQueue';

interface UserDataOptions {
  api: CrmApi;
  device: SessionDevice;
  queryClient: QueryClient;
  userId: string;
  signal: AbortSignal;
}

/** What one user has entered on this phone. It outlives sign-out, and no other user reads it. */
export type UserData = Awaited<ReturnType<typeof openUserData>>;

export async function openUserData({ api, device, queryClient, userId, signal }: UserDataOptions) {
  const storage = device.keyValueStorage;
  const [
    filters,
    caseDrafts,
    customerDrafts,
    noteDrafts,
    resolutionDrafts,
    startedCalls,
    productQueue,
    uploadQueue,
  ] = await Promise.all([
    openFilterStore(storage, userId),
    openCaseDraftStore(storage, userId),
    openCustomerDraftStore(storage, userId),
    openNoteDraftStore(storage, userId),
    openResolutionDraftStore(storage, userId),
    openStartedCallStore(storage, userId),
    openProductQueue({
      api,
      device,
      userId,
      signal,
      onProductAdded: (savedRow) => cacheSavedProduct(queryClient, savedRow),
    }),
    openUploadQueue({
      api,
      device,
      userId,
      signal,
      listeners: {
        onNoteCreated: (note) => cacheCreatedNote(queryClient, note),
        onAttachmentUploaded: (caseId, attachment) =>
          replaceCachedAttachment(queryClient, caseId, attachment.id, attachment),
        onAttachmentDiscarded: (caseId, attachmentId) =>
          replaceCachedAttachment(queryClient, caseId, attachmentId),
      },
    }),
  ]);
  await removeQueuedDrafts(noteDrafts, uploadQueue);
  return {
    filters,
    caseDrafts,
    customerDrafts,
    noteDrafts,
    resolutionDrafts,
    startedCalls,
    productQueue,
    uploadQueue,
  };
}
