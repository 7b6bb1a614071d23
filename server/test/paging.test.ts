import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOTH_ON, newPair } from './support/people';

const readPage = async (coach, query) => (await coach.get(`/coach/shared?${query}`)).body;
const keysOf = (page) => page.items.map((item) => item.key);

async function pairWithThreeItemsRead() {
  const { coach, athlete } = await newPair(BOTH_ON);
  for (const key of ['first', 'second', 'third']) await athlete.shareSession(coach, { key });
  const { cursor } = await readPage(coach, '');
  return { coach, athlete, cursor };
}

test('pages give each item once, oldest first', async () => {
  const { coach } = await pairWithThreeItemsRead();
  const firstPage = await readPage(coach, 'limit=2');
  const lastPage = await readPage(coach, `limit=2&since=${firstPage.cursor}`);
  assert.deepEqual([keysOf(firstPage), firstPage.hasMore], [['first', 'second'], true]);
  assert.deepEqual([keysOf(lastPage), lastPage.hasMore], [['third'], false]);
});

test('an empty page keeps the cursor', async () => {
  const { coach, cursor } = await pairWithThreeItemsRead();
  assert.deepEqual(await readPage(coach, `since=${cursor}`), { items: [], cursor, hasMore: false });
});

test('an updated item comes round again', async () => {
  const { coach, athlete, cursor } = await pairWithThreeItemsRead();
  await athlete.shareSession(coach, { key: 'first', version: 2 });
  assert.deepEqual(keysOf(await readPage(coach, `since=${cursor}`)), ['first']);
});

test('a removed item comes round again with no payload', async () => {
  const { coach, athlete, cursor } = await pairWithThreeItemsRead();
  await athlete.shareSession(coach, { key: 'second', version: 2, payload: null });
  const [{ key, payload }] = (await readPage(coach, `since=${cursor}`)).items;
  assert.deepEqual({ key, payload }, { key: 'second', payload: null });
});

test('an item that was merely sent again does not come round again', async () => {
  const { coach, athlete, cursor } = await pairWithThreeItemsRead();
  await athlete.shareSession(coach, { key: 'first' });
  assert.deepEqual(keysOf(await readPage(coach, `since=${cursor}`)), []);
});
