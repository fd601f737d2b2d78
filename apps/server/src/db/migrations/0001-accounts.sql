create sequence user_row_version;

create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('learner', 'leader')),
  nickname text check ((nickname is not null) = (role = 'learner')),
  email text check ((email is not null) = (role = 'leader')),
  credential_hash text not null,
  failed_pin_count integer not null default 0,
  pin_locked_until timestamptz,
  recovery_code_hash text,
  recovery_code_ciphertext text,
  recovery_code_expires_at timestamptz,
  created_at timestamptz not null,
  last_active_at timestamptz not null,
  row_version bigint not null default nextval('user_row_version')
);
create unique index users_nickname_key on users (lower(nickname));
create unique index users_email_key on users (email) where email is not null;

create function renew_row_version() returns trigger language plpgsql as $$
begin
  new.row_version := nextval('user_row_version');
  return new;
end $$;

create trigger renew_row_version before update on users
for each row execute function renew_row_version();

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  generation integer not null default 0,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table tombstones (user_id_hash text primary key);

create table rate_limit_counters (
  subject_hash text not null,
  name text not null,
  hit_count integer not null,
  expires_at timestamptz not null,
  primary key (subject_hash, name)
);
