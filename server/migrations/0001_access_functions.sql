-- Defines who may read and write what. The row policies call these functions and restate nothing.

-- Roles belong to the cluster, so another database may be creating this one at the same moment.
do $$
begin
  if not exists (select from pg_roles where rolname = 'legacy_vault_app') then
    begin
      create role legacy_vault_app nologin;
    exception when duplicate_object or unique_violation then
      raise notice 'Role legacy_vault_app was created concurrently';
    end;
  end if;
  if not pg_has_role('legacy_vault_app', 'usage') then
    begin
      grant legacy_vault_app to current_user;
    exception when unique_violation then
      raise notice 'Role legacy_vault_app was granted concurrently';
    end;
  end if;
end $$;

grant usage on schema public to legacy_vault_app;

-- A function is callable by the application role only through an explicit grant.
alter default privileges revoke execute on functions from public;

-- The server answers with this API error code and its HTTP status.
create function raise_api_error(error_code text, error_detail text) returns void
language plpgsql as $$
begin
  raise exception using errcode = 'LV000', message = error_code, detail = error_detail;
end $$;

-- The setting reads as '' once the transaction that set it has ended.
create function current_user_id() returns uuid
language sql stable as $$
  select nullif(current_setting('app.user_id', true), '')::uuid
$$;

-- Sets the user for this transaction. Returns null, and sets no user, for an invalid session.
create function authenticate_session(session_token_hash bytea) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  session_user_id uuid;
  session_last_used_at timestamptz;
begin
  select user_id, last_used_at into session_user_id, session_last_used_at
  from sessions
  where token_hash = session_token_hash and last_used_at > now() - interval '1 year';

  if session_last_used_at < now() - interval '5 minutes' then
    -- Parallel requests of one device must not wait for each other.
    update sessions set last_used_at = now()
    where id = (select id from sessions where token_hash = session_token_hash for update skip locked);
  end if;
  return nullif(set_config('app.user_id', coalesce(session_user_id::text, ''), true), '')::uuid;
end $$;

-- Compares the deadline with the database's clock, so access opens without any job.
create function get_request_status(request access_requests) returns text
language sql stable as $$
  select case
    when request.status <> 'active' then request.status
    when request.opens_at <= now() then 'open'
    else 'waiting'
  end
$$;

-- Null for an emergency request, which never releases a message.
create function get_messages_open_at(request access_requests) returns timestamptz
language sql stable as $$
  select case
    when request.reason <> 'death' then null
    when request.confirmed_at is null then request.opens_at + interval '720 hours'
    else least(greatest(request.opens_at, request.confirmed_at), request.opens_at + interval '720 hours')
  end
$$;

create function is_access_open(target_vault_id uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (
    select from access_requests r where r.vault_id = target_vault_id and get_request_status(r) = 'open'
  );
end $$;

create function is_death_request_open(target_vault_id uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (
    select from access_requests r
    where r.vault_id = target_vault_id and r.reason = 'death' and get_request_status(r) = 'open'
  );
end $$;

-- The effective status: released by the owner, or by the owner's choice of delivery after death.
create function get_message_status(message_vault_id uuid, stored_status text, release_on_death boolean)
returns text
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  if stored_status = 'released' or not release_on_death then
    return stored_status;
  end if;
  perform from access_requests r
  where r.vault_id = message_vault_id and r.status = 'active' and get_messages_open_at(r) <= now();
  return case when found then 'released' else 'private' end;
end $$;

create function get_all_sections() returns text[]
language sql immutable as $$
  select '{profile,financial,documents,assets,family,digital,if_something_happens}'::text[]
$$;

-- The one definition of vault access: a row for each vault that the current user can open.
-- The planner inlines it into the SECURITY DEFINER functions below.
create function get_vault_access()
returns table (vault_id uuid, share_id uuid, level text, sections text[], can_edit boolean)
language sql stable as $$
  select id, null, 'owner', get_all_sections(), true
  from vaults
  where owner_id = current_user_id()
  union all
  select
    s.vault_id,
    s.id,
    s.level,
    case
      when s.level in ('full', 'view') then get_all_sections()
      when s.emergency_sections <> '{}' and is_access_open(s.vault_id)
        then s.sections || s.emergency_sections
      else s.sections
    end,
    s.level = 'full' and not is_death_request_open(s.vault_id)
  from shares s
  where s.grantee_id = current_user_id() and s.status = 'accepted'
$$;

-- The next five take no arguments, so a policy evaluates each once per statement, not per row.

create function get_owned_vault_id() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select id from vaults where owner_id = current_user_id());
end $$;

create function get_accessible_vault_ids() returns setof uuid rows 5
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query select vault_id from get_vault_access();
end $$;

create function get_editable_vault_ids() returns setof uuid rows 5
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query select vault_id from get_vault_access() where can_edit;
end $$;

create function get_readable_sections() returns table (vault_id uuid, section text) rows 10
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query select a.vault_id, unnest(a.sections) from get_vault_access() a;
end $$;

create function get_received_message_ids() returns setof uuid rows 10
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query
  select m.id
  from get_vault_access() a
  join message_recipients r on r.share_id = a.share_id
  join messages m on m.id = r.message_id
  where get_message_status(m.vault_id, m.status, m.release_on_death) = 'released';
end $$;

-- A revoked vault shows only its owner's label, until the former grantee dismisses it.
create function list_vaults()
returns table (
  id uuid, owner_label text, status text, level text, sections text[], can_edit boolean,
  share_id uuid, can_request_access boolean, emergency_sections text[], waiting_period_days integer
)
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query
  select
    v.id, u.display_label, 'active', a.level,
    array(select section from unnest(get_all_sections()) section where section = any(a.sections)),
    a.can_edit, a.share_id, coalesce(s.can_request_access, false),
    coalesce(s.emergency_sections, '{}'), v.waiting_period_days
  from get_vault_access() a
  join vaults v on v.id = a.vault_id
  join users u on u.id = v.owner_id
  left join shares s on s.id = a.share_id
  union all
  select v.id, u.display_label, 'revoked', null, '{}', false, s.id, false, '{}', null
  from shares s
  join vaults v on v.id = s.vault_id
  join users u on u.id = v.owner_id
  where s.grantee_id = current_user_id() and s.status = 'revoked';
end $$;

grant execute on function
  raise_api_error, current_user_id, authenticate_session, get_message_status, get_owned_vault_id,
  get_accessible_vault_ids, get_editable_vault_ids, get_readable_sections, get_received_message_ids,
  list_vaults
to legacy_vault_app;
