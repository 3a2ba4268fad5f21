-- What a person signs in with, and the state of each sign-in.

alter table session
  add client text not null default 'api' check (client in ('browser', 'phone', 'api')),
  add device_name text not null default 'API client',
  add last_seen_at timestamptz(3) not null default now(),
  add expires_at timestamptz(3) not null default now() + interval '30 days',
  -- When the password and a code were last given, from which its maximum age is counted.
  add verified_at timestamptz(3) not null default now(),
  -- A browser keeps moving this forward while it is in use, so a closed tab comes back locked.
  add lock_due_at timestamptz(3),
  add pin_failures int not null default 0,
  add biometric_failures int not null default 0,
  -- What a biometric key must sign next. It works once.
  add biometric_challenge text,
  add biometric_challenge_at timestamptz(3);

-- A signed-in user reaches only their own secrets; an administrator may remove a colleague's.
create function may_manage_sign_in(owner uuid) returns boolean language sql stable
  return current_user_id() is null or owner = current_user_id()
    or exists (select from app_user where id = current_user_id() and is_admin);

-- Absent until the person has accepted their invitation.
create table user_password (
  user_id uuid primary key,
  practice_id uuid not null,
  password_hash text not null,
  -- Unlocks the person's browsers. A phone keeps its own PIN hash in Keychain or Keystore.
  pin_hash text,
  changed_at timestamptz(3) not null default now(),
  foreign key (practice_id, user_id) references app_user (practice_id, id)
);
call protect_table('user_password', 'may_manage_sign_in(user_id)');

create table authenticator (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  user_id uuid not null,
  label text not null,
  encrypted_secret text not null,
  -- The recent 30-second steps whose codes have been spent.
  used_steps int[] not null default '{}',
  -- When its owner attested that it is not the device they sign on (21 CFR 1311.115(b)).
  attested_separate_at timestamptz(3),
  last_used_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  unique (practice_id, id),
  foreign key (practice_id, user_id) references app_user (practice_id, id)
);
create index on authenticator (user_id);
call protect_table('authenticator', 'may_manage_sign_in(user_id)');

-- A code is deleted when it is used.
create table recovery_code (
  user_id uuid not null,
  code_hash text not null,
  practice_id uuid not null,
  primary key (user_id, code_hash),
  foreign key (practice_id, user_id) references app_user (practice_id, id)
);
call protect_table('recovery_code', 'may_manage_sign_in(user_id)');

create table biometric_key (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  user_id uuid not null,
  -- The sign-in that enrolled or last used it: revoking that device removes the key.
  session_id uuid not null,
  kind text not null check (kind in ('webauthn', 'device_key')),
  credential_id text not null,
  public_key text not null,
  counter bigint not null default 0,
  label text not null,
  last_used_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  unique (practice_id, id),
  unique (user_id, credential_id),
  foreign key (practice_id, user_id) references app_user (practice_id, id),
  foreign key (practice_id, session_id) references session (practice_id, id)
);
call protect_table('biometric_key', 'may_manage_sign_in(user_id)');

-- Spent tokens stay until their sign-in ends, so that a replay is recognised.
create table refresh_token (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  session_id uuid not null,
  token_hash text not null unique,
  used_at timestamptz(3),
  unique (practice_id, id),
  foreign key (practice_id, session_id) references session (practice_id, id) on delete cascade
);
create index on refresh_token (session_id);
call protect_table('refresh_token');

-- Links and sign-in challenges. A set-up link precedes its practice, so it has none.
create table one_time_token (
  token_hash text primary key,
  practice_id uuid,
  user_id uuid,
  purpose text not null check (purpose in ('setup', 'invitation', 'reset', 'second_factor', 'challenge')),
  -- The authenticator key on offer, kept so that reloading the page shows the same QR code.
  encrypted_secret text,
  expires_at timestamptz(3) not null,
  check ((purpose = 'setup') = (user_id is null) and (user_id is null) = (practice_id is null)),
  foreign key (practice_id, user_id) references app_user (practice_id, id)
);
create index on one_time_token (user_id);
call protect_table('one_time_token', 'may_manage_sign_in(user_id)');

-- A link that went to a mistyped or former address must stop working when the address is corrected.
create function void_links() returns trigger language plpgsql as $$
begin
  delete from one_time_token where user_id = new.id;
  return null;
end $$;
create trigger void_links after update of email on app_user
  for each row when (old.email <> new.email) execute function void_links();

-- The subject is a user's id or, so that it locks like any other, the hash of an unknown address.
create table attempt_limit (
  subject text not null,
  scope text not null,
  practice_id uuid references practice,
  failures int not null default 0,
  last_failed_at timestamptz(3),
  primary key (subject, scope)
);
call protect_table('attempt_limit');
