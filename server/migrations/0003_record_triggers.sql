-- Activity, revisions and vault limits. They are triggers so that no write path can omit them.
-- Statements of the owning role have no current user and are exempt: deleting an account must not
-- record activity in the vault that it is deleting.

-- A function may name the acting share itself, for a person who is not or no longer its grantee.
create function set_activity_actor() returns trigger
language plpgsql as $$
begin
  if current_user = 'legacy_vault_app' or new.actor_share_id is null then
    new.actor_share_id := (select share_id from list_vaults() where id = new.vault_id);
  end if;
  new.is_owner := new.vault_id is not distinct from get_owned_vault_id();
  new.created_at := now();
  return new;
end $$;

create trigger activity_actor before insert on activity
  for each row execute function set_activity_actor();

-- The trigger's argument is the record type.
create function record_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  changed_row record;
  action_name text;
  item activity;
begin
  if current_user_id() is null then
    return null;
  end if;

  if tg_op = 'INSERT' then
    changed_row := new;
    action_name := 'created';
  elsif tg_op = 'DELETE' then
    changed_row := old;
    action_name := 'deleted';
    delete from revisions where record_id = old.id and vault_id = old.vault_id;
  else
    changed_row := new;
    -- Every encryption uses a new nonce, so equal bytes can only come from an undo.
    perform from revisions where record_id = new.id and previous_content = new.content;
    action_name := case when found then 'restored' else 'updated' end;
  end if;

  insert into activity (vault_id, action, record_type, record_id)
  values (changed_row.vault_id, action_name, tg_argv[0], changed_row.id)
  returning * into item;

  if tg_op = 'UPDATE' and not item.is_owner then
    insert into revisions (activity_id, vault_id, record_id, previous_content, next_content)
    values (item.id, new.vault_id, new.id, old.content, new.content);
  end if;
  return null;
end $$;

create trigger profiles_activity after update of content on profiles
  for each row execute function record_change('profile');
create trigger entries_activity after insert or update of content or delete on entries
  for each row execute function record_change('entry');
create trigger contacts_activity after insert or update of content or delete on contacts
  for each row execute function record_change('contact');
create trigger documents_activity after insert or update of content or delete on documents
  for each row execute function record_change('document');
create trigger messages_activity after insert or update of content or delete on messages
  for each row execute function record_change('message');

-- The trigger's argument is the maximum number of rows per vault.
create function enforce_row_limit() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  row_count integer;
begin
  if current_user_id() is null then
    return null;
  end if;
  -- Serializes inserts into one vault, so that two of them cannot both take the last slot.
  perform from vaults where id = new.vault_id for no key update;
  execute format('select count(*) from %I where vault_id = $1', tg_table_name)
    into row_count using new.vault_id;
  if row_count > tg_argv[0]::integer then
    perform raise_api_error(
      'limit_exceeded', format('A vault holds at most %s %s', tg_argv[0], tg_table_name)
    );
  end if;
  return null;
end $$;

create trigger entries_limit after insert on entries
  for each row execute function enforce_row_limit(2000);
create trigger contacts_limit after insert on contacts
  for each row execute function enforce_row_limit(1000);
create trigger documents_limit after insert on documents
  for each row execute function enforce_row_limit(1000);
create trigger messages_limit after insert on messages
  for each row execute function enforce_row_limit(500);
create trigger shares_limit after insert on shares
  for each row execute function enforce_row_limit(50);
