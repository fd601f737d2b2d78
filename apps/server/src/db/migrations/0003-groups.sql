create table groups (
  id uuid primary key default gen_random_uuid(),
  leader_id uuid not null references users on delete cascade,
  name text not null,
  join_code text not null,
  status text not null default 'open' check (status in ('open', 'closed')),
  created_at timestamptz not null
);
create unique index groups_join_code_key on groups (join_code) where status = 'open';
create index on groups (leader_id);

alter table users
  add group_id uuid references groups on delete set null,
  add joined_at timestamptz check (group_id is null or joined_at is not null);
create index on users (group_id) where group_id is not null;
