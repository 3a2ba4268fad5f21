-- The audit trail's indexes, its hash chain and the daily incident reports.

-- Every request pays for these, so each holds only what its filter needs. A patient or a
-- person belongs to one practice, so their indexes do without practice_id.
create index audit_event_by_time on audit_event (practice_id, at);
create index audit_event_by_patient on audit_event (patient_id, at) where patient_id is not null;
create index audit_event_by_actor on audit_event (actor_id, at) where actor_id is not null;
create index audit_event_failures on audit_event (practice_id, at) where outcome = 'failure';

-- Events that wait for their seal. Commits arrive out of order, so "newer than the last seal"
-- would skip some. The table is emptied every second and has no index.
create table audit_queue (
  practice_id uuid not null,
  event_id uuid not null
);
call protect_table('audit_queue', privileges => 'select, insert');
grant delete on audit_queue to practice_system;

create function queue_audit_event() returns trigger language plpgsql as $$
begin
  insert into audit_queue values (new.practice_id, new.id);
  return null;
end $$;
create trigger queue_for_seal after insert on audit_event
  for each row execute function queue_audit_event();

-- One link of a practice's chain. `mac` covers the row and the `mac` before it, under a key
-- that the database never holds.
create table audit_seal (
  practice_id uuid not null,
  seq bigint not null,
  event_ids uuid[] not null,
  -- The events' digests, end to end, in the order of event_ids.
  digests bytea not null,
  sealed_at timestamptz(3) not null,
  mac text not null,
  primary key (practice_id, seq)
);
create trigger append_only before update or delete or truncate on audit_seal
  for each statement execute function refuse_change();
call protect_table('audit_seal', privileges => 'select');
grant insert on audit_seal to practice_system;

create table incident_report (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practice,
  -- The practice's calendar day that it covers.
  day date not null,
  event_count integer not null,
  counts jsonb not null,
  chain_faults jsonb not null,
  created_at timestamptz(3) not null default now(),
  reviewed_by uuid,
  reviewed_at timestamptz(3),
  review_note text,
  unique (practice_id, id),
  unique (practice_id, day),
  foreign key (practice_id, reviewed_by) references app_user (practice_id, id)
);
call protect_table('incident_report', privileges => 'select, insert, update (reviewed_by, reviewed_at, review_note)');
