-- The outbox. A message's bytes and id are fixed when it is queued, and every attempt resends them.
create table transmission (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  prescription_id uuid not null,
  version integer not null,
  kind text not null check (kind in ('NewRx', 'CancelRx')),
  message_id text not null unique,
  body text not null,
  simulated boolean not null,
  state text not null default 'open' check (state in ('open', 'relayed', 'delivered', 'refused', 'abandoned')),
  -- An attempt is counted before it starts. While `attempts` exceeds `misses`, the attempts
  -- known not to have arrived, the pharmacy may hold the message.
  attempts integer not null default 0,
  misses integer not null default 0,
  -- When to try again, or to notice that no answer came. Null when there is nothing to do.
  due_at timestamptz(3) default now(),
  created_at timestamptz(3) not null default now(),
  unique (practice_id, id),
  foreign key (practice_id, prescription_id, version)
    references prescription_signature (practice_id, prescription_id, version)
);
create unique index on transmission (practice_id, prescription_id, version) where kind = 'NewRx';
create index on transmission (practice_id, prescription_id);
create index on transmission (practice_id, due_at) where due_at is not null;
call protect_table('transmission', privileges => 'select, insert');
grant update (state, attempts, misses, due_at) on transmission to practice_app, practice_system;
