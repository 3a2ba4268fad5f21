-- What lets a provider sign, and people's requests to have their data deleted.

-- At most one row for each user, made when it is first needed.
create table prescriber_credential (
  user_id uuid primary key,
  practice_id uuid not null,
  -- The registry's latest answer for the user's NPI. An administrator confirms this name.
  registry_name text,
  looked_up_at timestamptz(3),
  suspended_at timestamptz(3),
  suspended_reason text check (suspended_reason in ('second_factor_reset', 'revoked')),
  -- The two halves of a grant under 21 CFR 1311.125.
  grant_entered_by uuid,
  grant_entered_at timestamptz(3),
  grant_completed_by uuid,
  grant_completed_at timestamptz(3),
  check ((suspended_at is null) = (suspended_reason is null)),
  constraint grant_takes_two_people check (
    grant_completed_by is null or (grant_entered_by is not null and grant_entered_by <> grant_completed_by)
  ),
  foreign key (practice_id, user_id) references app_user (practice_id, id),
  foreign key (practice_id, grant_entered_by) references app_user (practice_id, id),
  foreign key (practice_id, grant_completed_by) references app_user (practice_id, id)
);
call protect_table('prescriber_credential');

-- app_user.dea_number repeats the number of the user's oldest registration.
create table dea_registration (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  user_id uuid not null,
  dea_number text not null check (dea_number ~ '^[A-Z][A-Z9][0-9]{7}$'),
  -- A hospital's code for a prescriber who works under its registration.
  suffix text,
  state text not null,
  -- The last day on which it is valid.
  expires_on date,
  created_at timestamptz(3) not null default clock_timestamp(),
  unique (practice_id, id),
  unique (practice_id, user_id, dea_number),
  foreign key (practice_id, user_id) references app_user (practice_id, id)
);
call protect_table('dea_registration');

create table deletion_request (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  user_id uuid not null,
  status text not null default 'open' check (status in ('open', 'completed', 'refused')),
  note text,
  created_at timestamptz(3) not null default now(),
  decided_by uuid,
  decided_at timestamptz(3),
  unique (practice_id, id),
  check ((status = 'open') = (decided_at is null)),
  foreign key (practice_id, user_id) references app_user (practice_id, id),
  foreign key (practice_id, decided_by) references app_user (practice_id, id)
);
create index on deletion_request (practice_id, user_id);
create unique index one_open_deletion_request on deletion_request (user_id) where status = 'open';
call protect_table('deletion_request', privileges => 'select, insert, update');
