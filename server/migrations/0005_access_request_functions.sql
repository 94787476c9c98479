-- Emergency access. The application role reaches access_requests only through these functions.
-- Periods are counted in hours, because a day's length depends on the session's time zone.

create function get_retry_at(request access_requests) returns timestamptz
language sql stable as $$
  select case when request.status = 'denied' then request.ended_at + interval '168 hours' end
$$;

create function can_confirm_request(request access_requests, caller_share_id uuid) returns boolean
language sql stable as $$
  select request.reason = 'death' and request.status = 'active' and request.confirmed_at is null
    and coalesce(caller_share_id <> request.requester_share_id, false)
    and request.requester_id is distinct from current_user_id()
$$;

-- The label is the requester's own. The server replaces it with the owner's label for the owner.
create function list_access_requests(target_vault_id uuid)
returns table (
  id uuid, vault_id uuid, reason text, status text, requester_label text, requester_share_id uuid,
  is_requester boolean, created_at timestamptz, opens_at timestamptz, confirmed_at timestamptz,
  messages_open_at timestamptz, can_confirm boolean, retry_at timestamptz
)
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query
  select
    r.id, r.vault_id, r.reason, get_request_status(r), coalesce(u.display_label, ''),
    case when a.level = 'owner' then r.requester_share_id end,
    r.requester_id is not distinct from current_user_id(),
    r.created_at, r.opens_at, r.confirmed_at, get_messages_open_at(r),
    can_confirm_request(r, a.share_id),
    case when r.requester_id = current_user_id() and get_retry_at(r) > now() then get_retry_at(r) end
  from get_vault_access() a
  join access_requests r on r.vault_id = a.vault_id
  left join users u on u.id = r.requester_id
  where a.vault_id = target_vault_id
  order by r.created_at desc;
end $$;

create function record_request_activity(request access_requests, action_name text) returns void
language sql as $$
  insert into activity (vault_id, action, record_type, record_id)
  values (request.vault_id, action_name, 'access_request', request.id)
$$;

-- Notifies every accepted grantee except the one who acted.
create function notify_grantees(request access_requests, kind text) returns void
language plpgsql as $$
begin
  perform enqueue_notice(kind, vault_id, id, request.id) from shares
  where vault_id = request.vault_id and status = 'accepted'
    and grantee_id is distinct from current_user_id();
end $$;

-- Returns the owner's address, because the caller must mail the owner before it commits.
create function create_access_request(target_vault_id uuid, request_reason text)
returns table (request_id uuid, owner_email text)
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  share shares;
  request access_requests;
begin
  -- The lock makes a concurrent revocation wait, and then cancel this request.
  select * into share from shares
  where vault_id = target_vault_id and grantee_id = current_user_id()
    and status = 'accepted' and can_request_access
  for share;
  if not found then
    perform raise_api_error('write_forbidden', 'The caller is not permitted to request access');
  end if;
  perform from access_requests r where r.requester_share_id = share.id and get_retry_at(r) > now();
  if found then
    perform raise_api_error('request_cooldown', 'The owner denied a request less than 7 days ago');
  end if;

  insert into access_requests (vault_id, reason, requester_id, requester_share_id, opens_at)
  select id, request_reason, current_user_id(), share.id, now() + waiting_period_days * interval '24 hours'
  from vaults where id = target_vault_id
  on conflict (vault_id, reason) where status = 'active' do nothing
  returning * into request;
  if not found then
    perform raise_api_error('request_exists', format('A %s request is active', request_reason));
  end if;

  perform record_request_activity(request, 'access_requested');
  perform notify_grantees(request, 'access_requested');
  return query
  select request.id, u.email from vaults v join users u on u.id = v.owner_id where v.id = target_vault_id;
end $$;

create function end_access_request(request access_requests, final_status text) returns void
language plpgsql as $$
begin
  update access_requests set status = final_status, ended_at = now() where id = request.id;
  perform record_request_activity(request, 'access_' || final_status);
  perform notify_grantees(request, 'access_' || final_status);
  if request.vault_id is distinct from get_owned_vault_id() then
    perform enqueue_notice('access_' || final_status, request.vault_id, null, request.id);
  end if;
end $$;

-- Applies approve, deny, confirm or cancel, and returns the request's vault id.
create function act_on_access_request(request_id uuid, action_name text, is_recent_sign_in boolean)
returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  request access_requests;
  request_status text;
  caller_share_id uuid;
  is_owner boolean;
begin
  select * into request from access_requests
  where id = request_id and vault_id in (select get_accessible_vault_ids())
  for update;
  request_status := get_request_status(request);
  select share_id, level = 'owner' into caller_share_id, is_owner
  from get_vault_access() where vault_id = request.vault_id;

  if action_name = 'approve' and is_owner and request_status = 'waiting'
    and request.reason = 'emergency' then
    update access_requests set opens_at = now() where id = request.id;
    perform record_request_activity(request, 'access_approved');
    perform graphile_worker.add_job('announce_access_requests');
  elsif action_name = 'deny' and is_owner and request_status = 'waiting' then
    perform end_access_request(request, 'denied');
  elsif action_name = 'deny' and is_owner and request_status = 'open' then
    if not is_recent_sign_in then
      perform raise_api_error('reauthentication_required', 'Closing access needs a recent sign-in');
    end if;
    perform end_access_request(request, 'closed');
  elsif action_name = 'confirm' and can_confirm_request(request, caller_share_id) then
    update access_requests set confirmed_at = now(), confirmer_share_id = caller_share_id
    where id = request.id;
    perform record_request_activity(request, 'access_confirmed');
    perform enqueue_notice('access_confirmed', request.vault_id, null, request.id);
    perform graphile_worker.add_job('announce_access_requests');
  elsif action_name = 'cancel' and request.requester_id = current_user_id()
    and request_status = 'waiting' then
    perform end_access_request(request, 'cancelled');
  else
    perform raise_api_error(
      'write_forbidden', format('The caller cannot %s request %s', action_name, request_id)
    );
  end if;
  return request.vault_id;
end $$;

-- A person who loses their share or permission takes back what they did to a waiting request.
-- An open request is left alone, because other people depend on it.
create function withdraw_waiting_requests() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  request access_requests;
begin
  for request in
    select * from access_requests r
    where r.requester_share_id = new.id and get_request_status(r) = 'waiting' for update
  loop
    perform end_access_request(request, 'cancelled');
  end loop;
  update access_requests r set confirmed_at = null, confirmer_share_id = null
  where r.confirmer_share_id = new.id and get_request_status(r) = 'waiting' and new.status <> 'accepted';
  return null;
end $$;

create trigger shares_withdraw_requests after update on shares
  for each row when (old.status = 'accepted' and (new.status <> 'accepted' or not new.can_request_access))
  execute function withdraw_waiting_requests();

-- Run by a job. Marking a request and queuing its mails commit together, so each is queued once.
create function announce_access_requests() returns void
language plpgsql as $$
declare
  request access_requests;
  recipient_share_ids uuid[];
begin
  -- The reminder is due a day before the deadline, or halfway through a one-day period.
  for request in
    update access_requests r set reminded_at = now()
    where r.status = 'active' and r.reminded_at is null and r.opens_at > now()
      and r.opens_at - now() <= least(interval '24 hours', (r.opens_at - r.created_at) / 2)
    returning *
  loop
    perform enqueue_notice('access_reminder', request.vault_id, null, request.id);
  end loop;

  for request in
    select * from access_requests r
    where r.status = 'active' and (
      (r.opening_announced_at is null and r.opens_at <= now())
      or (r.messages_announced_at is null and get_messages_open_at(r) <= now())
    )
    for update skip locked
  loop
    update access_requests r set
      opening_announced_at = coalesce(r.opening_announced_at, now()),
      messages_announced_at = case when get_messages_open_at(r) <= now() then now() end
    where r.id = request.id;

    if request.opening_announced_at is null then
      -- This mail also mentions any message that opens at the same time.
      perform record_request_activity(request, 'access_opened');
      perform enqueue_notice('access_opened', request.vault_id, null, request.id);
      perform notify_grantees(request, 'access_opened');
      recipient_share_ids := array(select id from shares where vault_id = request.vault_id);
    else
      recipient_share_ids := array(
        select distinct mr.share_id from messages m join message_recipients mr on mr.message_id = m.id
        where m.vault_id = request.vault_id and m.release_on_death and m.status = 'private'
      );
      perform enqueue_notice('message_released', vault_id, id, null) from shares
      where id = any(recipient_share_ids) and status = 'accepted';
    end if;

    perform graphile_worker.add_job('renew_invitation', json_build_object('shareId', id)) from shares
    where id = any(recipient_share_ids) and invite_on_access and status in ('pending', 'declined');
  end loop;
end $$;

grant execute on function list_access_requests, create_access_request, act_on_access_request
to legacy_vault_app;
