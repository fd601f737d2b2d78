-- src/leaderboard/rank-counts.ts explains how these tables give a rank.
create sequence user_points_sequence;

-- rank_key packs (total_points descending, points_sequence ascending) into 20 + 40 bits.
alter table users
  add is_on_global_leaderboard boolean not null,
  add points_sequence bigint not null default nextval('user_points_sequence'),
  add rank_key bigint generated always as (
    case when is_on_global_leaderboard
      then (((1 << 20) - 1 - total_points)::bigint << 40) + points_sequence
    end
  ) stored;
create index on users (rank_key) where rank_key is not null;

create function renew_points_sequence() returns trigger language plpgsql as $$
begin
  new.points_sequence := nextval('user_points_sequence');
  return new;
end $$;

create trigger renew_points_sequence before update on users
for each row when (new.total_points <> old.total_points)
execute function renew_points_sequence();

create table rank_counts (
  shift integer not null,
  prefix bigint not null,
  learner_count integer not null,
  primary key (shift, prefix)
) with (fillfactor = 70);

create table rank_changes (rank_key bigint not null, delta integer not null);

create function log_rank_change() returns trigger language plpgsql as $$
begin
  if new.rank_key is distinct from old.rank_key then
    insert into rank_changes (rank_key, delta)
    select rank_key, delta
    from (values (old.rank_key, -1), (new.rank_key, 1)) as change (rank_key, delta)
    where rank_key is not null;
  end if;
  return null;
end $$;

create trigger log_rank_change after insert or update or delete on users
for each row execute function log_rank_change();
