-- Every push rewrites these documents, and lz4 compresses them several times faster than pglz.
do $$
begin
  alter table users alter progress set compression lz4, alter summary set compression lz4;
exception when feature_not_supported then
  raise notice 'this PostgreSQL build has no lz4, so the default compression stays';
end $$;
