-- Imports from the practice's existing system. Only administrators and the platform see these rows.

create function may_import() returns boolean language sql stable
  return current_user_id() is null or exists (select from app_user where id = current_user_id() and is_admin);

create table import_run (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practice,
  origin text not null check (origin in ('upload', 'command', 'sync')),
  status text not null default 'draft'
    check (status in ('draft', 'previewing', 'previewed', 'running', 'done', 'failed')),
  choices jsonb not null,
  report jsonb,
  progress numeric not null default 0,
  error text,
  -- Moves on with every preview or run, so a worker that was stopped or overtaken notices.
  attempt integer not null default 0,
  created_by uuid,
  created_at timestamptz(3) not null default now(),
  -- A worker touches this as it goes; a long silence means that its process died.
  updated_at timestamptz(3) not null default now(),
  unique (practice_id, id),
  foreign key (practice_id, created_by) references app_user (practice_id, id)
);
create index on import_run (practice_id, created_at);
call protect_table('import_run', '(select may_import())');

-- Files wait in the database, so that any server process can read them and none reaches a disk of its own.
create table import_file (
  id uuid primary key,
  practice_id uuid not null,
  run_id uuid not null,
  name text not null,
  -- Null until the last byte has arrived.
  size bigint,
  created_at timestamptz(3) not null default clock_timestamp(),
  unique (practice_id, id),
  foreign key (practice_id, run_id) references import_run (practice_id, id) on delete cascade
);
create index on import_file (practice_id, run_id);
call protect_table('import_file', '(select may_import())');

-- Unlogged, which keeps deleted files out of the write-ahead log and its archives.
create unlogged table import_chunk (
  practice_id uuid not null,
  file_id uuid not null,
  position integer not null,
  bytes bytea not null,
  primary key (practice_id, file_id, position),
  foreign key (practice_id, file_id) references import_file (practice_id, id) on delete cascade
);
alter table import_chunk alter bytes set storage external;
call protect_table('import_chunk', '(select may_import())');

-- What a preview or run has to say about one record.
create table import_line (
  practice_id uuid not null,
  run_id uuid not null,
  outcome text not null check (outcome in ('new', 'changed', 'unchanged', 'held', 'skipped', 'notice')),
  position integer not null,
  type text not null,
  place text not null,
  subject text not null,
  reason text not null,
  content text,
  -- Its id among the report's causes.
  cause smallint,
  primary key (practice_id, run_id, outcome, position),
  foreign key (practice_id, run_id) references import_run (practice_id, id) on delete cascade
);
call protect_table('import_line', '(select may_import())');

-- The identifiers by which sources know a chart. Two systems may give one identifier to two people.
-- No foreign key to patient: charts are never deleted, and the check would slow a bulk load.
create table patient_link (
  practice_id uuid not null,
  key text collate "C" not null,
  patient_id uuid not null,
  primary key (practice_id, key, patient_id)
);
call protect_table('patient_link', '(select may_import())');

-- A patient who may or may not be one of the practice's, and the records that wait with them.
create table import_hold (
  id uuid primary key,
  practice_id uuid not null references practice,
  source text not null,
  patient jsonb not null,
  candidate_id uuid not null,
  reason text not null,
  created_at timestamptz(3) not null default now(),
  unique (practice_id, id),
  foreign key (practice_id, candidate_id) references patient (practice_id, id)
);
call protect_table('import_hold', '(select may_import())');

create table held_link (
  practice_id uuid not null,
  key text collate "C" not null,
  hold_id uuid not null,
  primary key (practice_id, key, hold_id),
  foreign key (practice_id, hold_id) references import_hold (practice_id, id) on delete cascade
);
call protect_table('held_link', '(select may_import())');

create table held_record (
  practice_id uuid not null,
  hold_id uuid not null,
  key text collate "C" not null,
  record jsonb not null,
  primary key (practice_id, hold_id, key),
  foreign key (practice_id, hold_id) references import_hold (practice_id, id) on delete cascade
);
call protect_table('held_record', '(select may_import())');

create table source_practitioner (
  practice_id uuid not null references practice,
  key text not null,
  name text,
  npi text,
  -- An administrator's choice. Without one, the NPI or the name decides.
  provider_id uuid,
  primary key (practice_id, key),
  foreign key (practice_id, provider_id) references app_user (practice_id, id)
);
call protect_table('source_practitioner', '(select may_import())');
