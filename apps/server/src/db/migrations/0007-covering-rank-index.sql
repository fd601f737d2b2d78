-- A rank sums up to a few hundred counts, which are adjacent in the index but scattered in the heap.
-- An index-only scan needs a current visibility map, hence the frequent vacuum.
alter table rank_counts
  drop constraint rank_counts_pkey,
  add primary key (shift, prefix) include (learner_count),
  reset (fillfactor),
  set (autovacuum_vacuum_scale_factor = 0.01);
