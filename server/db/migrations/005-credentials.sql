-- What the installation presents to outside services. It belongs to no practice, and no practice's role can reach it.
create table platform.credential (
  name text primary key,
  encrypted_value text not null,
  stored_at timestamptz(3) not null default now()
);
grant usage on schema platform to practice_system;
grant select, insert, update, delete on platform.credential to practice_system;
