import type { Log } from '../log';

/** The next flush asks the server what this coach has. */
export async function requestCopyCheck(log: Log, coachId: string): Promise<void> {
  await log
    .updateTable('coachLinks')
    .set({ isCopyCheckDue: 1 })
    .where('coachId', '=', coachId)
    .execute();
}

export function readDueCopyChecks(log: Log): Promise<{ coachId: string }[]> {
  return log
    .selectFrom('coachLinks')
    .select('coachId')
    .where(({ and }) => and({ status: 'active', isCopyCheckDue: 1 }))
    .execute();
}

/** False means that the link is gone: the user left or signed out while the reply was on its way. */
export async function finishCopyCheck(log: Log, coachId: string): Promise<boolean> {
  const link = await log
    .updateTable('coachLinks')
    .set({ isCopyCheckDue: 0 })
    .where(({ and }) => and({ coachId, status: 'active' }))
    .returning('coachId')
    .executeTakeFirst();
  return link !== undefined;
}
