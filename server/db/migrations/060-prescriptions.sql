-- Prescription requests, their signatures, and the rules that hold whatever the server does.

create table prescription_request (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  requested_by uuid not null,
  created_at timestamptz(3) not null default now(),

  -- What is prescribed. These change only while the request is pending, and raise `version`.
  patient_id uuid not null,
  provider_id uuid not null,
  drug_name text not null,
  strength text not null,
  dosage_form text not null,
  schedule text not null check (schedule in ('II', 'III', 'IV', 'V')),
  ingredient text,
  unverified boolean not null default false,
  quantity numeric not null check (quantity > 0 and quantity <= 9999),
  quantity_unit text not null default 'each',
  days_supply integer not null check (days_supply between 1 and 90),
  directions text not null check (char_length(directions) between 5 and 500),
  refills integer not null check (refills between 0 and 5),
  substitution_allowed boolean not null default true,
  earliest_fill_date date,
  pharmacy_id uuid,
  pharmacy_name text not null,
  pharmacy_note text,
  needed_by date,
  note text,
  one_off boolean not null default false,
  series_id uuid,
  series_index integer check (series_index > 0),
  renews_id uuid,
  replaces_id uuid,

  -- Kept by the trigger below.
  version integer not null default 1,
  last_change jsonb,
  updated_at timestamptz(3) not null default now(),

  -- The signature.
  approved_at timestamptz(3),
  second_factor_at timestamptz(3),
  issue_date date,
  simulated boolean not null default false,

  -- Where it stands.
  status text not null default 'pending' check (status in (
    'pending', 'approved', 'rejected', 'transmitted', 'failed', 'withdrawn', 'cancel_requested', 'cancelled')),
  delivery text check (delivery in ('not_sent', 'queued', 'unknown', 'relayed', 'delivered', 'refused')),
  reject_reason text,
  failure_reason text,
  cancel_reason text,
  needs_attention boolean not null default false,
  transmitted_at timestamptz(3),
  printed_at timestamptz(3),
  closed_at timestamptz(3),
  medication_id uuid,

  check (schedule <> 'II' or refills = 0),
  check ((series_id is null) = (series_index is null)),
  check (status <> 'rejected' or reject_reason is not null),
  check (num_nulls(approved_at, second_factor_at, issue_date)
    = case when status in ('pending', 'rejected', 'withdrawn') then 3 else 0 end),
  check (printed_at is null or delivery in ('not_sent', 'refused')),
  unique (practice_id, id),
  foreign key (practice_id, patient_id) references patient (practice_id, id),
  foreign key (practice_id, provider_id) references app_user (practice_id, id),
  foreign key (practice_id, requested_by) references app_user (practice_id, id),
  foreign key (practice_id, pharmacy_id) references pharmacy (practice_id, id),
  foreign key (practice_id, medication_id) references clinical_item (practice_id, id),
  foreign key (practice_id, renews_id) references prescription_request (practice_id, id),
  foreign key (practice_id, replaces_id) references prescription_request (practice_id, id)
);
create index on prescription_request (practice_id, provider_id, created_at) where status = 'pending';
create index on prescription_request (practice_id, created_at) where needs_attention;
create index on prescription_request (practice_id, patient_id, created_at);
create index on prescription_request (practice_id, created_at, id);
create index on prescription_request (practice_id, series_id) where series_id is not null;
create index on prescription_request (practice_id, replaces_id) where replaces_id is not null;
create index on prescription_request (practice_id, medication_id) where medication_id is not null;
call protect_table('prescription_request', privileges => 'select, insert, update');

-- The archive: one digitally signed copy of each version that was signed.
create table prescription_signature (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  prescription_id uuid not null,
  version integer not null,
  provider_id uuid not null,
  signed_at timestamptz(3) not null,
  -- JSON, kept as text because the signature covers these exact bytes.
  content text not null,
  signature text not null,
  unique (practice_id, id),
  unique (practice_id, prescription_id, version),
  foreign key (practice_id, prescription_id) references prescription_request (practice_id, id),
  foreign key (practice_id, provider_id) references app_user (practice_id, id)
);
create index on prescription_signature (practice_id, provider_id, signed_at);
create trigger append_only before update or delete or truncate on prescription_signature
  for each statement execute function refuse_change();
call protect_table('prescription_signature', privileges => 'select, insert');
create policy signer_only on prescription_signature as restrictive for insert to practice_app
  with check (provider_id = current_user_id() and exists (
    select from prescription_request r
    where r.id = prescription_id and r.provider_id = current_user_id()
      and r.status = 'pending' and r.version = prescription_signature.version));

-- What one two-factor check may sign: a row for each prescription version, deleted as it is spent.
create table signing_proof (
  practice_id uuid not null,
  proof_hash text not null,
  prescription_id uuid not null,
  version integer not null,
  user_id uuid not null,
  session_id uuid not null,
  dea_number text not null,
  -- Covers the patient, prescriber and pharmacy too, which can change without a new version.
  content_digest text not null,
  factors text[] not null,
  second_factor_at timestamptz(3) not null,
  primary key (practice_id, proof_hash, prescription_id),
  foreign key (practice_id, prescription_id) references prescription_request (practice_id, id),
  foreign key (practice_id, user_id) references app_user (practice_id, id)
);
call protect_table('signing_proof', 'user_id = (select current_user_id())', 'select, insert, delete');

-- Someone's statement that they looked the patient up in the state monitoring database.
create table pdmp_check (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  patient_id uuid not null,
  checked_by uuid not null,
  checked_at timestamptz(3) not null default now(),
  url text,
  unique (practice_id, id),
  foreign key (practice_id, patient_id) references patient (practice_id, id),
  foreign key (practice_id, checked_by) references app_user (practice_id, id)
);
create index on pdmp_check (practice_id, patient_id, checked_at);
call protect_table('pdmp_check', privileges => 'select, insert');

-- The pharmacy of this prescription said that it could not fill it.
create table stock_report (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  prescription_id uuid not null,
  reported_by uuid not null,
  reported_at timestamptz(3) not null default now(),
  unique (practice_id, id),
  foreign key (practice_id, prescription_id) references prescription_request (practice_id, id),
  foreign key (practice_id, reported_by) references app_user (practice_id, id)
);
create index on stock_report (practice_id, reported_at);
call protect_table('stock_report', privileges => 'select, insert');

-- The same table as MOVES in src/models/prescriptions/status.ts; one test runs both.
-- `actor` is 'prescriber', 'staff', 'colleague' (another provider) or 'platform'.
create function prescription_may_move(old_status text, new_status text, actor text)
returns boolean language sql immutable
return actor = any (case old_status || '>' || new_status
  when 'pending>approved' then '{prescriber}'
  when 'pending>rejected' then '{prescriber}'
  when 'pending>withdrawn' then '{prescriber,staff}'
  when 'approved>transmitted' then '{platform}'
  when 'approved>failed' then '{platform}'
  when 'approved>cancel_requested' then '{prescriber,staff}'
  when 'approved>cancelled' then '{prescriber,staff}'
  when 'transmitted>failed' then '{platform}'
  when 'transmitted>cancel_requested' then '{prescriber,staff}'
  when 'failed>pending' then '{prescriber,staff}'
  when 'failed>cancelled' then '{prescriber,staff}'
  when 'cancel_requested>cancelled' then '{prescriber,staff,platform}'
  when 'cancel_requested>transmitted' then '{platform}'
  else '{}' end::text[]);

create function guard_prescription() returns trigger language plpgsql as $$
declare
  progress constant text[] := '{status,delivery,reject_reason,failure_reason,cancel_reason,
    needs_attention,transmitted_at,printed_at,closed_at,medication_id,version,last_change,updated_at}';
  signing constant text[] := '{approved_at,second_factor_at,issue_date,simulated}';
  account app_user;
  actor text;
  changes jsonb;
  resubmitted boolean := old.status = 'failed' and new.status = 'pending';
  approving boolean := old.status = 'pending' and new.status = 'approved';
begin
  select * into account from app_user where id = current_user_id() and active;
  actor := case
    when current_user_id() is null then 'platform'
    when account.role = 'staff' then 'staff'
    when account.id = old.provider_id then 'prescriber'
    else 'colleague' end;

  if new.status <> old.status and not prescription_may_move(old.status, new.status, actor) then
    if exists (select from unnest('{prescriber,staff,platform}'::text[]) anyone
               where prescription_may_move(old.status, new.status, anyone)) then
      raise exception 'You are not allowed to do this' using errcode = 'PP403', hint = 'forbidden';
    end if;
    raise exception 'This request was already handled' using errcode = 'PP409', hint = 'already_handled';
  end if;

  select jsonb_agg(jsonb_build_object('field', key, 'from', was.value, 'to', becomes.value) order by key)
    into changes
    from jsonb_each(to_jsonb(old) - progress - signing) was
    join jsonb_each(to_jsonb(new)) becomes using (key)
    where was.value <> becomes.value;

  if (new.id, new.requested_by, new.created_at) <> (old.id, old.requested_by, old.created_at)
    or (changes is not null and new.status <> 'pending')
    or (old.printed_at is not null and (resubmitted or new.printed_at is distinct from old.printed_at))
    or (not approving and not resubmitted
      and (new.approved_at, new.second_factor_at, new.issue_date, new.simulated)
        is distinct from (old.approved_at, old.second_factor_at, old.issue_date, old.simulated))
  then
    raise exception 'This request was already handled' using errcode = 'PP409', hint = 'already_handled';
  end if;

  -- Otherwise another provider could take a request over, and then approve it.
  if new.provider_id <> old.provider_id and actor = 'colleague'
    and not (account.is_admin or account.id = old.requested_by) then
    raise exception 'This request is assigned to another provider' using errcode = 'PP403', hint = 'forbidden';
  end if;

  if approving then
    if num_nulls(account.npi, account.dea_number, account.npi_verified_at) > 0 then
      raise exception 'Prescribing credentials incomplete' using errcode = 'PP403', hint = 'credentials_incomplete';
    elsif not exists (select from prescription_signature where prescription_id = old.id and version = old.version) then
      raise exception 'An approval needs a signature' using errcode = 'PP403', hint = 'forbidden';
    end if;
  end if;

  new.updated_at := now();
  new.version := old.version + (changes is not null or resubmitted)::int;
  new.last_change := case when changes is null then old.last_change
    else jsonb_build_object('by', current_user_id(), 'at', now()::timestamptz(3), 'changes', changes) end;
  return new;
end $$;

create trigger guard before update on prescription_request
  for each row execute function guard_prescription();
create trigger keep_records before delete or truncate on prescription_request
  for each statement execute function refuse_change();

-- Only a restore, which acts as practice_system, brings in requests that are already signed.
create policy starts_pending on prescription_request as restrictive for insert to practice_app
  with check (status = 'pending' and delivery is null);
