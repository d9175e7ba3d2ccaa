import { createStore } from 'zustand/vanilla';

import {
  getAdditionRefusal,
  isAdditionPending,
  productAdditionFormat,
  sortAdditions,
  type ProductAddition,
} from './productAddition';
import { createTaskRunner, type TaskStatus } from './taskRunner';
import type { CaseProduct } from '../../domain/models';
import type { CrmApi } from '../api/CrmApi';
import { isConnectionError } from '../api/CrmError';
import type { DeviceServices } from '../device/deviceServices';
import { openRecordStore, type ReadonlyStore } from '../storage/recordStore';
import { createSerialExecutor } from '../storage/serialExecutor';

type AdditionInput = Omit<ProductAddition, 'sequenceNumber' | 'refusal'>;

/** The only path by which a scanned or typed product reaches the server. */
export interface ProductQueue {
  /** Keyed by idempotency key, as is `taskStatuses`. */
  additions: ReadonlyStore<Record<string, ProductAddition>>;
  taskStatuses: ReadonlyStore<Record<string, TaskStatus>>;
  /** The total quantity that this queue has added to each row since it opened, by row id. */
  addedQuantities: ReadonlyStore<Record<string, number>>;
  /** Resolves when the addition is in storage. `onRefused` does not survive a restart. */
  enqueueAddition(input: AdditionInput, onRefused: () => void): Promise<void>;
  /** Stores `addition` without its refusal, and sends it again at once. */
  retryAddition(addition: ProductAddition): Promise<void>;
  discardAddition(addition: ProductAddition): Promise<void>;
  /** Runs `sendRequest` after the earlier product requests of `caseId` have settled. */
  executeInOrder(caseId: string, sendRequest: () => Promise<void>): Promise<void>;
  /** The queue starts offline. Passing true also ends every backoff. */
  setOnline(isOnline: boolean): void;
}

interface ProductQueueOptions {
  api: CrmApi;
  device: Pick<DeviceServices, 'keyValueStorage' | 'networkMonitor'>;
  userId: string;
  /** Aborting it stops the queue. Its contents stay in storage. */
  signal: AbortSignal;
  onProductAdded: (savedRow: CaseProduct) => void;
}

export async function openProductQueue({
  api,
  device,
  userId,
  signal,
  onProductAdded,
}: ProductQueueOptions): Promise<ProductQueue> {
  const namespace = `users/${userId}/productAdditions`;
  const additions = await openRecordStore(device.keyValueStorage, namespace, productAdditionFormat);
  const addedQuantities = createStore<Record<string, number>>(() => ({}));
  const executorsByCaseId = new Map<string, ReturnType<typeof createSerialExecutor>>();
  const refusalListeners = new Map<string, () => void>();
  const runner = createTaskRunner(signal, startTasks);
  let isOnline = false;

  function executeInOrder(caseId: string, sendRequest: () => Promise<void>) {
    const executeTask = executorsByCaseId.get(caseId) ?? createSerialExecutor();
    executorsByCaseId.set(caseId, executeTask);
    return executeTask(sendRequest);
  }

  function removeAddition({ idempotencyKey }: AdditionInput) {
    refusalListeners.delete(idempotencyKey);
    return additions.removeRecord(idempotencyKey);
  }

  async function sendAddition(addition: ProductAddition) {
    const { caseId, product, idempotencyKey } = addition;
    try {
      const savedRow = await api.addCaseProduct(caseId, product, idempotencyKey);
      onProductAdded(savedRow);
      addedQuantities.setState((quantities) => ({
        [savedRow.id]: (quantities[savedRow.id] ?? 0) + product.quantity,
      }));
      await removeAddition(addition);
    } catch (error) {
      if (isConnectionError(error)) device.networkMonitor.checkReachability();
      const refusal = getAdditionRefusal(error);
      if (!refusal) throw error;
      await additions.saveRecord(idempotencyKey, { ...addition, refusal });
      refusalListeners.get(idempotencyKey)?.();
    }
  }

  function startTasks() {
    if (!isOnline || signal.aborted) return;
    for (const addition of sortAdditions(additions.getState()).filter(isAdditionPending)) {
      runner.startTask(addition.idempotencyKey, () =>
        executeInOrder(addition.caseId, () => sendAddition(addition)),
      );
    }
  }

  return {
    additions,
    taskStatuses: runner.statuses,
    addedQuantities,
    executeInOrder,
    discardAddition: removeAddition,

    async enqueueAddition(input, onRefused) {
      const sequenceNumber = (sortAdditions(additions.getState()).at(-1)?.sequenceNumber ?? 0) + 1;
      refusalListeners.set(input.idempotencyKey, onRefused);
      try {
        await additions.saveRecord(input.idempotencyKey, { ...input, sequenceNumber });
      } catch (error) {
        // The user is asked to try again, so the addition must not also stay queued in memory.
        await removeAddition(input);
        throw error;
      }
      startTasks();
    },

    async retryAddition(addition) {
      if (!additions.getState()[addition.idempotencyKey]) return;
      await additions.saveRecord(addition.idempotencyKey, { ...addition, refusal: undefined });
      runner.clearBackoffs();
      startTasks();
    },

    setOnline(value) {
      isOnline = value;
      runner.clearBackoffs();
      startTasks();
    },
  };
}
