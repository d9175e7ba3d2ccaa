import { en } from './en';
import { hi } from './hi';

/** Replaces each text with the sorted names of its placeholders. */
function extractPlaceholders(node: object | string): unknown {
  if (typeof node === 'string') return [...new Set(node.match(/{{\w+}}/g))].sort();
  const entries = Object.entries(node) as [string, object | string][];
  // A singular form may spell out its count in one language only.
  return Object.fromEntries(
    entries
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

test('each Hindi text has the placeholders of its English text', () => {
  expect(extractPlaceholders(hi)).toEqual(extractPlaceholders(en));
});
