-- What a practice adds to the built-in drug table.

create table practice_drug (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practice,
  name text not null,
  schedule text not null check (schedule in ('II', 'III', 'IV', 'V')),
  ingredients text,
  drug_class text,
  dosage_form text,
  strengths text[] not null default '{}',
  created_at timestamptz(3) not null default now(),
  unique (practice_id, id)
);
create unique index on practice_drug (practice_id, lower(name));
call protect_table('practice_drug', privileges => 'select, insert, delete');

create table favorite (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practice,
  drug_name text not null,
  strength text not null,
  dosage_form text not null,
  schedule text not null check (schedule in ('II', 'III', 'IV', 'V')),
  quantity numeric not null,
  quantity_unit text not null,
  days_supply integer not null,
  directions text not null,
  refills integer not null,
  created_at timestamptz(3) not null default now(),
  unique (practice_id, id)
);
call protect_table('favorite', privileges => 'select, insert, delete');
