-- The scheduled pull from the practice's existing system.

create table sync_connection (
  practice_id uuid primary key references practice,
  settings jsonb not null,
  public_key jsonb not null,
  private_key_encrypted text not null,
  -- The source's own clock, from which the next pull asks for changes.
  since text,
  last_full_at timestamptz(3),
  last_started_at timestamptz(3),
  last_success_at timestamptz(3),
  last_error text,
  last_error_at timestamptz(3),
  last_run_id uuid,
  foreign key (practice_id, last_run_id) references import_run (practice_id, id) on delete set null (last_run_id)
);
call protect_table('sync_connection', '(select may_import())');

-- A pull of changes sends an order again without the unchanged Medication that it refers to.
create table sync_medication (
  practice_id uuid not null references practice,
  key text not null,
  title text not null,
  code text,
  primary key (practice_id, key)
);
call protect_table('sync_medication', '(select may_import())');
