-- The documents are json, not jsonb, because they are read and written whole.
alter table users
  add avatar json,
  add avatar_change_id uuid,
  add avatar_changed_at timestamptz,
  add started_activity_ids text[] not null default '{}',
  add progress json not null,
  add summary json not null,
  add summary_course_hash text not null,
  add total_points integer not null default 0;

create table attempts (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  receipt_sequence bigint generated always as identity,
  result json not null,
  primary key (user_id, id)
);
create index on attempts (user_id, receipt_sequence);
