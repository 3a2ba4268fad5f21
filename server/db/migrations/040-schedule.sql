create table appointment (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  patient_id uuid not null,
  provider_id uuid not null,
  starts_at timestamptz(3) not null,
  duration_min integer not null check (duration_min between 5 and 240),
  type text not null,
  reason text,
  room text,
  status text not null default 'scheduled'
    check (status in ('scheduled', 'checked_in', 'completed', 'cancelled', 'no_show')),
  checked_in_at timestamptz(3),
  -- Null for a visit that was imported.
  created_by uuid,
  -- Null for a visit booked here.
  source text,
  source_key text,
  source_digest text,
  -- Set when a person changes an imported visit, which imports then leave alone.
  edited_at timestamptz(3),
  foreign key (practice_id, patient_id) references patient (practice_id, id),
  foreign key (practice_id, provider_id) references app_user (practice_id, id),
  foreign key (practice_id, created_by) references app_user (practice_id, id)
);
create index on appointment (practice_id, starts_at);
create index on appointment (practice_id, provider_id, starts_at);
create index on appointment (practice_id, patient_id, starts_at) include (status);
create unique index on appointment (practice_id, source_key, source) where source_key is not null;
call protect_table('appointment', privileges => 'select, insert, update');
