-- A phone that can be alerted. It belongs to one sign-in and is dropped with it.
create table push_device (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  user_id uuid not null,
  session_id uuid not null,
  platform text not null check (platform in ('android', 'ios')),
  environment text not null default 'production' check (environment in ('production', 'sandbox')),
  token text not null,
  -- Why the last alert did not go. A refused token is not tried until it is registered again.
  fault text check (fault in ('not_configured', 'misconfigured', 'unreachable', 'refused')),
  registered_at timestamptz(3) not null default now(),
  unique (practice_id, id),
  unique (token, practice_id),
  foreign key (practice_id, user_id) references app_user (practice_id, id),
  foreign key (practice_id, session_id) references session (practice_id, id) on delete cascade
);
create index on push_device (user_id);
create index on push_device (session_id);
call protect_table('push_device');
