-- The group list averages this column, which is cheaper than parsing each member's summary.
alter table users
  add course_percent integer generated always as ((summary ->> 'coursePercent')::integer) stored;
