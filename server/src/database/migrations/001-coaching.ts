import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

const TABLES = sql`
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    last_plan_position bigint not null default 0
  );

  create table coaches (
    id uuid primary key default gen_random_uuid(),
    display_name text not null,
    key_hash text not null unique,
    last_item_position bigint not null default 0
  );

  create table login_codes (
    email text primary key,
    code_hash text not null,
    expires_at timestamptz not null,
    attempts integer not null
  );

  create table invites (
    code_hash text primary key,
    coach_id uuid not null references coaches on delete cascade,
    label text,
    expires_at timestamptz not null
  );

  create table coach_links (
    user_id uuid not null references users on delete cascade,
    coach_id uuid not null references coaches on delete cascade,
    athlete_id uuid not null,
    invite_hash text not null,
    label text,
    share_sessions boolean not null,
    share_summaries boolean not null,
    status text not null check (status in ('active', 'left')),
    joined_at timestamptz not null,
    primary key (user_id, coach_id),
    unique (coach_id, athlete_id)
  );

  create table plans (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null,
    coach_id uuid not null,
    position bigint not null,
    payload jsonb not null,
    created_at timestamptz not null default now(),
    unique (user_id, position),
    foreign key (user_id, coach_id) references coach_links on delete cascade
  );

  -- A null payload marks a removed item. Its row stays so that an older version cannot return.
  create table shared_items (
    user_id uuid not null,
    coach_id uuid not null,
    kind text not null check (kind in ('session', 'summary')),
    key text not null,
    version bigint not null,
    position bigint not null,
    payload jsonb,
    received_at timestamptz not null default now(),
    primary key (user_id, coach_id, kind, key),
    unique (coach_id, position),
    foreign key (user_id, coach_id) references coach_links on delete cascade
  );

  create table try_counters (
    subject_hash text primary key,
    tries integer not null,
    expires_at timestamptz not null
  );
`;

export const coaching: Migration = {
  async up(database) {
    await TABLES.execute(database);
  },
};
