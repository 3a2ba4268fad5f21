-- "Ready for tomorrow" reads the allergies of a whole day's patients, without the rest of their charts.
create index on clinical_item (practice_id, patient_id) include (active, asserts_none) where kind = 'allergy';

-- An administrator put the set-up checklist away.
create table checklist_dismissal (
  practice_id uuid not null,
  user_id uuid not null,
  dismissed_at timestamptz(3) not null default now(),
  primary key (practice_id, user_id),
  foreign key (practice_id, user_id) references app_user (practice_id, id)
);
call protect_table('checklist_dismissal', privileges => 'select, insert, delete');
