-- Patients, their charts, and the tables that search reads.

-- Letters and digits only, without accents: what sorting, namesakes and chart numbers compare.
create function plain_key(value text) returns text language sql immutable parallel safe
  return lower(regexp_replace(
    translate(normalize(value, nfkd), 'ØøŁłĐđı', 'oollddi'),
    '[\u0001-/:-@\[-`{-\u00bf\u02b9-\u036f\u2010-\u201f]', '', 'g') collate "C");

create table patient (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practice,
  chart_number text collate "C" not null,
  first_name text not null,
  last_name text not null,
  date_of_birth date not null,
  sex text not null check (sex in ('female', 'male', 'other', 'unknown')),
  phone text collate "C",
  phone_extension text,
  address_line text,
  city text,
  region text,
  postal_code text,
  insurance_payer text,
  insurance_member_id text,
  deceased boolean not null default false,
  deceased_on date check (deceased or deceased_on is null),
  -- The chart that this one was merged into, which is never itself a merged one.
  merged_into uuid check (merged_into <> id),
  version integer not null default 1,
  -- Null for a record entered here.
  source text,
  source_key text,
  source_digest text,
  -- Set when a person changes an imported record, which imports then leave alone.
  edited_at timestamptz(3),
  created_by uuid,
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now(),
  -- Stored, because row-level security keeps function calls out of index conditions.
  name_key text collate "C" not null
    generated always as (plain_key(last_name) || ' ' || plain_key(first_name)) stored,
  chart_key text collate "C" not null generated always as (ltrim(plain_key(chart_number), '0')) stored,
  phone_reversed text collate "C" generated always as (reverse(phone)) stored,
  unique (practice_id, id),
  constraint chart_number_taken unique (practice_id, chart_number),
  foreign key (practice_id, merged_into) references patient (practice_id, id),
  foreign key (practice_id, created_by) references app_user (practice_id, id)
);
-- Partial, so that looking for a namesake reads only the index.
create index on patient (practice_id, name_key, id) where merged_into is null;
create index on patient (practice_id, chart_key);
create index on patient (practice_id, date_of_birth);
create index on patient (practice_id, phone) where phone is not null;
create index on patient (practice_id, phone_reversed) where phone_reversed is not null;
create index on patient (practice_id, merged_into) where merged_into is not null;
create unique index on patient (practice_id, source_key, source) where source_key is not null;
call protect_table('patient', privileges => 'select, insert, update');

-- Every writer, imports included, moves the version on, so an open form notices the change.
create function next_patient_version() returns trigger language plpgsql as $$
begin
  new.version := old.version + 1;
  new.updated_at := now();
  return new;
end $$;
create trigger next_version before update on patient
  for each row execute function next_patient_version();

-- The ids under which one person's history is filed: the current chart first, then those merged
-- into it. Any of them may be given. Empty for an unknown patient.
create function chart_ids(patient_id uuid) returns uuid[] language plpgsql stable as $$
declare
  chart uuid := (select coalesce(p.merged_into, p.id) from patient p where p.id = patient_id);
begin
  if chart is null then
    return '{}';
  end if;
  return chart || array(select p.id from patient p where p.merged_into = chart);
end $$;

-- The chart that holds a patient now. It raises a 404, which also takes back an audit event
-- that was sent in the same round trip.
create function current_chart(patient_id uuid) returns uuid language plpgsql stable as $$
declare
  chart uuid := (select coalesce(p.merged_into, p.id) from patient p where p.id = patient_id);
begin
  if chart is null then
    raise exception 'Patient not found' using errcode = 'PP404', hint = 'not_found';
  end if;
  return chart;
end $$;

create table chart_counter (
  practice_id uuid primary key references practice,
  last_number integer not null
);
call protect_table('chart_counter', privileges => 'select, insert, update');

-- Name search is B-tree ranges over folded words, since LIKE, trigram and full-text operators are
-- not leakproof and so cannot use an index under row-level security. Both tables are derived from
-- patient and go without foreign keys, whose checks would dominate a bulk load.
create table patient_term (
  practice_id uuid not null,
  -- The first letter of other_word, or '' in the rows that serve one-word searches.
  initial text collate "C" not null,
  word text collate "C" not null,
  other_word text collate "C" not null,
  -- Shorter names come first, so an exact match precedes a longer name that contains it.
  word_count smallint not null,
  patient_id uuid not null,
  primary key (practice_id, initial, word, other_word, word_count, patient_id)
);
create index on patient_term (practice_id, patient_id);
call protect_table('patient_term');

-- Two words are about one slip apart when they share a variant.
create function spelling_variants(word text) returns text[] language sql immutable parallel safe
  return word || array(select overlay(word placing '' from i for 1) from generate_series(1, length(word)) i);

create table name_variant (
  practice_id uuid not null,
  variant text collate "C" not null,
  word text collate "C" not null,
  primary key (practice_id, variant, word)
);
call protect_table('name_variant');

-- The largest table and the one that imports fill, so it has two indexes and no trigger.
create table clinical_item (
  id uuid not null default gen_random_uuid(),
  practice_id uuid not null,
  patient_id uuid not null,
  kind text not null check (kind in ('problem', 'medication', 'allergy', 'vital', 'note')),
  title text not null,
  detail text,
  code text,
  -- For blood pressure, the systolic reading.
  value numeric,
  diastolic numeric,
  unit text,
  -- Set on a row that is a statement such as "No known drug allergies", and not an allergy.
  asserts_none text check (asserts_none is null or kind = 'allergy' and asserts_none in ('all', 'drug', 'other')),
  recorded_at timestamptz(3) not null default now(),
  -- The source gave no date, so recorded_at is only when the item arrived.
  undated boolean not null default false,
  recorded_by uuid,
  active boolean not null default true,
  end_reason text check (end_reason is null or not active and end_reason in ('stopped', 'entered_in_error', 'corrected')),
  ended_at timestamptz(3),
  ended_by uuid,
  source text,
  source_key text,
  source_digest text,
  edited_at timestamptz(3),
  primary key (practice_id, id),
  -- Also the index by which a chart is read.
  unique (practice_id, patient_id, source_key),
  foreign key (practice_id, patient_id) references patient (practice_id, id),
  foreign key (practice_id, recorded_by) references app_user (practice_id, id),
  foreign key (practice_id, ended_by) references app_user (practice_id, id)
);
call protect_table('clinical_item', privileges => 'select, insert, update');
