-- The pull cursor. It is random, so a result that is sent again after a database restore gets a new
-- one, and a cursor that the server knows always stands for the same earlier results.
alter table attempts add receipt_id uuid not null default gen_random_uuid();
