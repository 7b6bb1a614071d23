import type { PlanDraft } from '@baseline/contract/plans';
import type { SharedItem, SharedKind } from '@baseline/contract/shared-items';
import type { Generated, JSONColumnType } from 'kysely';

/** The tables as the migrations leave them. Times are read as ISO 8601 text. */
export interface Tables {
  users: {
    id: Generated<string>;
    email: string;
    last_plan_position: Generated<number>;
  };
  coaches: {
    id: Generated<string>;
    display_name: string;
    key_hash: string;
  };
  login_codes: {
    email: string;
    code_hash: string;
    expires_at: string;
    attempts: number;
  };
  invites: {
    code_hash: string;
    coach_id: string;
    label: string | null;
    expires_at: string;
  };
  coach_links: {
    user_id: string;
    coach_id: string;
    athlete_id: string;
    invite_hash: string;
    label: string | null;
    share_sessions: boolean;
    share_summaries: boolean;
    status: 'active' | 'left';
    joined_at: string;
  };
  plans: {
    id: Generated<string>;
    user_id: string;
    coach_id: string;
    position: number;
    payload: JSONColumnType<PlanDraft>;
    created_at: Generated<string>;
  };
  shared_items: {
    user_id: string;
    coach_id: string;
    kind: SharedKind;
    key: string;
    version: number;
    position: Generated<number>;
    payload: JSONColumnType<SharedItem['payload'], string | null>;
    received_at: Generated<string>;
  };
  try_counters: {
    subject_hash: string;
    tries: number;
    expires_at: string;
  };
}
