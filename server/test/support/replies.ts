import assert from 'node:assert/strict';

export function assertRefused(reply, status, code) {
  assert.deepEqual({ status: reply.status, code: reply.body.code }, { status, code });
}

export const inParallel = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

export function countByStatus(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
