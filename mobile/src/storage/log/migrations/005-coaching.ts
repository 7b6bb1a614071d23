// Every row about a coach hangs from the account's, so none can outlive a sign-out or pass to
// another account.
export const CREATE_COACHING = [
  `create table coachAccount (
    onlyRow integer not null unique default 1 check (onlyRow = 1),
    userId text primary key,
    isExpired integer not null default 0,
    planCursor integer not null default 0,
    lastVersion integer not null default 0,
    failuresInARow integer not null default 0,
    nextTryAtMs integer not null default 0
  )`,
  `create table coachLinks (
    coachId text primary key,
    userId text not null references coachAccount (userId) on delete cascade,
    coachDisplayName text not null,
    joinedAt text not null,
    status text not null,
    isCopyCheckDue integer not null default 1
  )`,
  `create table shareSwitches (
    coachId text not null references coachLinks (coachId) on delete cascade,
    kind text not null,
    onSince text,
    isUnsent integer not null,
    primary key (coachId, kind)
  )`,
  `create table outbox (
    id integer primary key autoincrement,
    coachId text not null,
    kind text not null,
    key text not null,
    payload text,
    version integer,
    attempts integer not null default 0,
    isRefused integer not null default 0,
    unique (coachId, kind, key),
    foreign key (coachId, kind) references shareSwitches on delete cascade
  )`,
  `create index outboxInOrder on outbox (isRefused, attempts)`,
  `create table coachCopies (
    coachId text not null,
    kind text not null,
    key text not null,
    isConfirmed integer not null default 0,
    primary key (coachId, kind, key),
    foreign key (coachId, kind) references shareSwitches on delete cascade
  )`,
  `create table deletedWorkouts (workoutId text primary key)`,
  `create table plans (
    id text primary key,
    coachId text not null references coachLinks (coachId) on delete cascade,
    scheduledDate text not null,
    details text not null
  )`,
  `create index plansByDate on plans (scheduledDate)`,
  `create index workoutsByPlan on workouts (planId, startedAtMs) where planId is not null`,
];
