-- Every stored object is named by a document, by a message or by a row of file_deletions, and each
-- move between them is one transaction. No crash can therefore leave an object unaccounted for.

-- Called before an upload writes its object, which is deleted unless a record claims it in time.
create function reserve_storage_key() returns uuid
language sql security definer set search_path = public, pg_temp as $$
  insert into file_deletions (storage_key, due_at)
  select gen_random_uuid(), now() + interval '2 hours' where current_user_id() is not null
  returning storage_key
$$;

-- The margin keeps the clean-up job from deleting an object whose record is about to commit.
create function claim_storage_key(reserved_key uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from file_deletions
  where storage_key = reserved_key and due_at > now() + interval '10 minutes';
  if not found then
    perform raise_api_error('service_unavailable', 'The upload outlasted its reservation; retry');
  end if;
end $$;

grant execute on function reserve_storage_key, claim_storage_key to legacy_vault_app;

-- Also fires for the rows that the deletion of an account cascades to.
create function queue_file_deletion() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into file_deletions (storage_key) values (old.storage_key)
  on conflict (storage_key) do update set due_at = now();
  return null;
end $$;

create trigger documents_file_deletion after delete on documents
  for each row execute function queue_file_deletion();
create trigger messages_file_deletion after delete on messages
  for each row when (old.storage_key is not null) execute function queue_file_deletion();

-- Runs as the owning role, because the total includes recordings that the uploader cannot see.
create function enforce_storage_limit() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  max_bytes constant bigint := 5 * 1024 ^ 3;
  total_bytes bigint;
begin
  -- Serializes uploads into one vault, so that two of them cannot both take the last bytes.
  perform from vaults where id = new.vault_id for no key update;
  select sum(size_bytes) into total_bytes from (
    select size_bytes from documents where vault_id = new.vault_id
    union all
    select size_bytes from messages where vault_id = new.vault_id
  ) files;
  if total_bytes > max_bytes then
    perform raise_api_error('limit_exceeded', format('A vault holds at most %s bytes', max_bytes));
  end if;
  return null;
end $$;

create trigger documents_storage_limit after insert on documents
  for each row execute function enforce_storage_limit();
create trigger messages_storage_limit after insert on messages
  for each row when (new.size_bytes is not null) execute function enforce_storage_limit();
