export const CREATE_BODY = [
  `create table bodyEntries (
    metric text not null,
    date text not null,
    value real not null,
    primary key (metric, date)
  ) without rowid`,
  `create table bodyGoals (
    metric text primary key,
    target real not null,
    createdAtMs integer not null
  ) without rowid`,
];
