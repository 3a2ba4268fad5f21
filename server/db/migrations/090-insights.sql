-- When supplies end, kept ready for the list of those that run out before the next visit.

-- The first day without medicine. The same rule as supplyOf in src/models/drugs/supply.ts; one
-- test runs both.
create function supply_end(issued date, earliest date, days integer, refills integer, schedule text)
returns date language sql immutable parallel safe
return greatest(issued, earliest) + days * (1 + case when schedule = 'V' then refills
  else greatest(0, least(refills, ((issued + interval '6 months')::date - greatest(issued, earliest)) / days)) end);

-- The same rule as isLive in src/models/prescriptions/status.ts.
create function is_live(status text, printed_at timestamptz) returns boolean language sql immutable parallel safe
return status in ('approved', 'transmitted', 'cancel_requested') or status = 'failed' and printed_at is not null;

-- One row for each product that a patient was prescribed, derived by the triggers below. It only
-- narrows the search: src/models/insights/gaps.ts judges each row that it yields.
create table supply_line (
  practice_id uuid not null,
  patient_id uuid not null,
  ingredient text not null,
  product text not null,
  -- Where the patient's visits are now, which differs from patient_id after a merge.
  chart_id uuid not null,
  provider_id uuid not null,
  ends_on date not null,
  -- All the days ever prescribed of the ingredient, which rules out most one-off courses.
  ingredient_days integer not null,
  primary key (practice_id, patient_id, ingredient, product)
);
create index on supply_line (practice_id, ends_on, chart_id) include (provider_id, ingredient_days);
call protect_table('supply_line');

create function refresh_supply_lines() returns trigger language plpgsql as $$
declare
  practices uuid[];
  patients uuid[];
begin
  select array_agg(practice_id), array_agg(patient_id) into practices, patients
    from (select distinct practice_id, patient_id from changed where issue_date is not null) touched;
  if patients is null then
    return null;
  end if;

  -- Two transactions that change one patient's prescriptions take turns, so the later sees the
  -- earlier. A load of many patients is a restore, which has the database to itself.
  if cardinality(patients) <= 50 then
    perform pg_advisory_xact_lock(hashtextextended('supply ' || id, 0)) from (select unnest(patients) order by 1) sorted (id);
  end if;

  delete from supply_line line using unnest(practices, patients) touched (practice_id, patient_id)
    where (line.practice_id, line.patient_id) = (touched.practice_id, touched.patient_id);
  insert into supply_line (practice_id, patient_id, chart_id, ingredient, product, provider_id, ends_on, ingredient_days)
    select touched.practice_id, touched.patient_id,
      (select coalesce(merged_into, id) from patient where id = touched.patient_id), line.*
    from unnest(practices, patients) touched (practice_id, patient_id), lateral (
      select coalesce(ingredient, ''), concat_ws(' ', drug_name, strength, dosage_form),
        (array_agg(provider_id order by approved_at desc))[1],
        max(supply_end(issue_date, earliest_fill_date, days_supply, refills, schedule)),
        sum(sum(days_supply * (1 + refills))) over (partition by coalesce(ingredient, ''))
      from prescription_request r
      where r.practice_id = touched.practice_id and r.patient_id = touched.patient_id and is_live(status, printed_at)
      group by 1, 2
    ) line;
  return null;
end $$;

create trigger supply_inserted after insert on prescription_request referencing new table as changed
  for each statement execute function refresh_supply_lines();
create trigger supply_updated after update on prescription_request referencing new table as changed
  for each statement execute function refresh_supply_lines();

create function follow_merged_supply() returns trigger language plpgsql as $$
begin
  update supply_line set chart_id = coalesce(new.merged_into, new.id)
    where practice_id = new.practice_id and patient_id = new.id;
  return null;
end $$;
create trigger supply_merged after update of merged_into on patient
  for each row when (new.merged_into is distinct from old.merged_into) execute function follow_merged_supply();

-- Someone decided that this prescription's running out needs nothing. A new one is listed afresh.
create table gap_dismissal (
  practice_id uuid not null,
  prescription_id uuid not null,
  dismissed_by uuid not null,
  dismissed_at timestamptz(3) not null default now(),
  primary key (practice_id, prescription_id),
  foreign key (practice_id, prescription_id) references prescription_request (practice_id, id),
  foreign key (practice_id, dismissed_by) references app_user (practice_id, id)
);
call protect_table('gap_dismissal', privileges => 'select, insert, delete');
