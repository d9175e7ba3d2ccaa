import { createBatcher } from './batcher';

test('a burst becomes one batch', async () => {
  const processBatch = jest.fn(() => Promise.resolve());
  const batcher = createBatcher<number>(processBatch);

  [1, 2, 3].forEach((item) => batcher.addItem(item));
  await jest.runAllTimersAsync();

  expect(processBatch.mock.calls).toEqual([[[1, 2, 3]]]);
});

test('a continuous stream is processed within a second', async () => {
  const processBatch = jest.fn(() => Promise.resolve());
  const batcher = createBatcher<number>(processBatch);

  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 100) {
    batcher.addItem(elapsedMs);
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(processBatch).toHaveBeenCalledTimes(1);
});

test('a batch waits for the previous one to finish', async () => {
  const processBatch = jest.fn(() => new Promise<void>(() => undefined));
  const batcher = createBatcher<number>(processBatch);
  batcher.addItem(1);
  await jest.runAllTimersAsync();

  batcher.addItem(2);
  await jest.runAllTimersAsync();

  expect(processBatch).toHaveBeenCalledTimes(1);
});
