-- Each prescriber's log of a finished month (21 CFR 1311.120(b)(27)), as it stood when it was made.

create table monthly_log (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null,
  provider_id uuid not null,
  -- The month's first day.
  month date not null check (extract(day from month) = 1),
  prescription_count integer not null,
  -- CSV. The signature covers it, the prescriber and the month.
  content text not null,
  signature text not null,
  created_at timestamptz(3) not null default now(),
  unique (practice_id, id),
  unique (practice_id, provider_id, month),
  foreign key (practice_id, provider_id) references app_user (practice_id, id)
);
create trigger append_only before update or delete or truncate on monthly_log
  for each statement execute function refuse_change();
call protect_table('monthly_log', privileges => 'select, insert');
