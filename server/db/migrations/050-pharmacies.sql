-- The pharmacies that a practice sends prescriptions to, and each patient's usual one.

create table pharmacy (
  id uuid primary key default gen_random_uuid(),
  practice_id uuid not null references practice,
  name text not null,
  address_line text not null,
  city text not null,
  region text not null,
  postal_code text not null,
  phone text not null,
  npi text check (npi ~ '^[0-9]{10}$'),
  ncpdp_id text check (ncpdp_id ~ '^[0-9]{7}$'),
  -- Prescriptions refer to a pharmacy, so it is retired rather than deleted.
  active boolean not null default true,
  created_at timestamptz(3) not null default now(),
  unique (practice_id, id),
  unique (practice_id, npi),
  unique (practice_id, ncpdp_id)
);
call protect_table('pharmacy', privileges => 'select, insert, update');

create table patient_pharmacy (
  patient_id uuid primary key,
  practice_id uuid not null,
  pharmacy_id uuid not null,
  foreign key (practice_id, patient_id) references patient (practice_id, id),
  foreign key (practice_id, pharmacy_id) references pharmacy (practice_id, id)
);
call protect_table('patient_pharmacy');
