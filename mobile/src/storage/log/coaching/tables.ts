import type { Generated } from 'kysely';

import type { LocalDate } from '../../../domain/calendar';
import type { ItemId, LinkStatus, SwitchId } from '../../../domain/coaching/sharing';

type Flag = 0 | 1;

export interface AccountRow {
  userId: string;
  isExpired: Generated<Flag>;
  planCursor: Generated<number>;
  lastVersion: Generated<number>;
  /** The whole outbox backs off together, since one server takes all of it. */
  failuresInARow: Generated<number>;
  nextTryAtMs: Generated<number>;
}

interface LinkRow {
  coachId: string;
  userId: string;
  coachDisplayName: string;
  joinedAt: string;
  status: LinkStatus;
  /** The server has yet to be asked what this coach has. */
  isCopyCheckDue: Generated<Flag>;
}

interface SwitchRow extends SwitchId {
  /** Null while the switch is off. */
  onSince: LocalDate | null;
  isUnsent: Flag;
}

interface OutboxRow extends ItemId {
  /** Queuing an item again gives it a new id, so the reply to an older send cannot remove it. */
  id: Generated<number>;
  /** JSON. Null asks the server to remove the coach's copy. */
  payload: string | null;
  /** Null until the first try. Later tries repeat it, so that the server stores the item once. */
  version: number | null;
  attempts: Generated<number>;
  isRefused: Generated<Flag>;
}

interface CopyRow extends ItemId {
  /** 0 if it was sent and no reply came. */
  isConfirmed: Generated<Flag>;
}

export interface CoachingTables {
  /** At most one row. The token and the email address are in the secure store. */
  coachAccount: AccountRow;
  coachLinks: LinkRow;
  /** Only an active link has switches. */
  shareSwitches: SwitchRow;
  outbox: OutboxRow;
  /** Which items each coach has, or may have. A summary's scores are kept in the health cache. */
  coachCopies: CopyRow;
  /** It outlives a sign-out, so that a coach's copy can still be removed later. */
  deletedWorkouts: { workoutId: string };
  plans: { id: string; coachId: string; scheduledDate: LocalDate; details: string };
}
