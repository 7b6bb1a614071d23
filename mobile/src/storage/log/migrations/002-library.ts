export const CREATE_LIBRARY = [
  `create table imports (
    id text primary key,
    fileName text not null,
    source text not null,
    importedAtMs integer not null,
    matches text not null
  )`,
  `create table customExercises (
    id text primary key,
    name text not null,
    primaryMuscles text not null,
    secondaryMuscles text not null,
    equipment text not null,
    logging text not null,
    bodyWeightShare real not null,
    animationKey text,
    isRemoved integer not null,
    importId text references imports (id) on delete set null
  )`,
  `create table templates (
    id text primary key,
    name text not null,
    items text not null
  )`,
];
