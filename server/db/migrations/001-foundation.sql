-- Row-level security, and the tables that every transaction touches.

grant usage on schema public to practice_app, practice_system;

-- The ids of the keys that this database was written with; never the keys.
create table platform.key (id text primary key);

-- A setting reads as '' once the transaction that set it has ended.
create function current_practice_id() returns uuid language sql stable
  return nullif(current_setting('app.practice', true), '')::uuid;

-- Null when the platform itself is acting.
create function current_user_id() returns uuid language sql stable
  return nullif(current_setting('app.user', true), '')::uuid;

-- 'provider', 'staff', 'platform' or 'system'.
create function current_actor_role() returns text language sql stable
  return nullif(current_setting('app.role', true), '');

-- Confines a table to the acting practice, and to the rows that `visible` admits.
create procedure protect_table(
  name regclass,
  visible text default 'true',
  privileges text default 'select, insert, update, delete'
) language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', name);
  execute format(
    'create policy own_practice on %s to practice_app
       using (practice_id = (select current_practice_id()) and (%s))', name, visible);
  execute format('create policy every_practice on %s to practice_system using (true)', name);
  execute format('grant %s on %s to practice_app, practice_system', privileges, name);
end $$;

-- For tables that only grow: before update or delete or truncate, for each statement.
create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% cannot be changed', tg_table_name using errcode = 'insufficient_privilege';
end $$;

-- A version 7 UUID. It starts with the time, so a busy table's index grows at one end.
create function ordered_uuid() returns uuid language sql volatile
  return encode(set_bit(set_bit(overlay(uuid_send(gen_random_uuid())
    placing substring(int8send((date_part('epoch', clock_timestamp()) * 1000)::bigint) from 3) from 1 for 6),
    52, 1), 53, 1), 'hex')::uuid;

create table practice (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null generated always as (id) stored,
  name text not null,
  timezone text not null,
  address_line text not null,
  city text not null,
  region text not null,
  postal_code text not null,
  phone text not null,
  pdmp_url text,
  pdmp_required boolean not null default false,
  created_at timestamptz(3) not null default now()
);
call protect_table('practice', privileges => 'select, insert, update');

-- "user" is a reserved word. Secrets are kept in other tables, so a whole row is safe to return.
create table app_user (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practice,
  auth_subject text not null unique default gen_random_uuid(),
  full_name text not null,
  email text not null unique check (email = lower(email)),
  role text not null check (role in ('provider', 'staff')),
  is_admin boolean not null default false,
  npi text check (npi ~ '^[0-9]{10}$'),
  dea_number text,
  npi_verified_at timestamptz(3),
  active boolean not null default true,
  created_at timestamptz(3) not null default now(),
  unique (practice_id, id)
);
call protect_table('app_user', privileges => 'select, insert, update');

-- One sign-in on one device.
create table session (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  user_id uuid not null,
  created_at timestamptz(3) not null default now(),
  locked_at timestamptz(3),
  revoked_at timestamptz(3),
  unique (practice_id, id),
  foreign key (practice_id, user_id) references app_user (practice_id, id)
);
create index on session (practice_id, user_id);
call protect_table('session');

create table audit_event (
  id uuid primary key default ordered_uuid(),
  -- No foreign keys: an event may record an attempt on a record that does not exist, and
  -- every insert would otherwise lock the same practice row.
  practice_id uuid not null,
  -- Null when the platform acted.
  actor_id uuid,
  entity text not null,
  entity_id uuid,
  patient_id uuid,
  action text not null,
  outcome text not null default 'success' check (outcome in ('success', 'failure')),
  detail jsonb not null default '{}',
  at timestamptz(3) not null default clock_timestamp()
);
create trigger append_only before update or delete or truncate on audit_event
  for each statement execute function refuse_change();
call protect_table('audit_event', privileges => 'select, insert');

-- Opens every transaction. A user is checked against the database each time, so deactivation,
-- revocation and a change of role take effect at once. The error codes are PP + an HTTP status.
create function begin_actor(practice uuid, actor uuid, sign_in uuid, actor_role text, admin boolean)
returns void language plpgsql as $$
declare
  account record;
begin
  perform
    set_config('role', case actor_role when 'system' then 'practice_system' else 'practice_app' end, true),
    set_config('app.practice', coalesce(practice::text, ''), true),
    set_config('app.user', coalesce(actor::text, ''), true),
    set_config('app.role', actor_role, true);
  if actor is null then
    return;
  end if;

  select u.active, u.role, u.is_admin, s.id is null or s.revoked_at is not null as ended, s.locked_at
    into account
    from app_user u left join session s on s.id = sign_in and s.user_id = u.id
    where u.id = actor;
  if not account.active then
    raise exception 'Account disabled, contact your practice' using errcode = 'PP423', hint = 'account_disabled';
  elsif not found or account.ended then
    raise exception 'Sign in to continue' using errcode = 'PP401', hint = 'session_ended';
  elsif account.locked_at is not null then
    raise exception 'Unlock the app to continue' using errcode = 'PP401', hint = 'session_locked';
  elsif account.role <> actor_role or account.is_admin <> admin then
    raise exception 'Your role has changed' using errcode = 'PP401', hint = 'token_outdated';
  end if;
end $$;
