-- What an invitee or grantee does to a share, whose row only the owner can read.

-- Queues one mail, which is sent only if this transaction commits. A null share means the owner.
create function enqueue_notice(kind text, vault_id uuid, recipient_share_id uuid, subject_id uuid)
returns void
language plpgsql as $$
begin
  perform graphile_worker.add_job('send_notice', json_build_object(
    'kind', kind, 'vaultId', vault_id, 'recipientShareId', recipient_share_id, 'subjectId', subject_id
  ));
end $$;

create function enqueue_release_notices(released_message_id uuid, share_ids uuid[]) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform enqueue_notice('message_released', vault_id, share_id, null)
  from message_recipients
  where message_id = released_message_id and share_id = any(share_ids)
    and vault_id = get_owned_vault_id();
end $$;

create function get_current_user_email() returns text
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select email from users where id = current_user_id());
end $$;

create function guard_share_update() returns trigger
language plpgsql as $$
begin
  if current_user = 'legacy_vault_app' and new.status not in (old.status, 'pending', 'revoked') then
    raise insufficient_privilege using message = format('An owner cannot set status %s', new.status);
  end if;
  if new.status = 'pending' then
    new.grantee_id := null;
  elsif new.status = 'accepted' and new.grantee_id is null then
    -- The grantee has left the vault or deleted their account.
    new.status := 'left';
  end if;
  return new;
end $$;

create trigger shares_guard before update on shares
  for each row execute function guard_share_update();

create function record_share_status() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into activity (vault_id, action, record_type, record_id, actor_share_id)
  values (new.vault_id, 'share_' || new.status, 'share', new.id, new.id);
  if new.status <> 'left' then
    perform enqueue_notice('share_' || new.status, new.vault_id, null, new.id);
  end if;
  return null;
end $$;

create trigger shares_activity after update on shares
  for each row when (new.status <> old.status and new.status in ('accepted', 'declined', 'left'))
  execute function record_share_status();

create type invitation as (
  share_id uuid, vault_id uuid, owner_label text, invite_email text, level text, sections text[],
  status text, expires_at timestamptz
);

create function to_invitation(share shares) returns invitation
language sql stable as $$
  select
    share.id, share.vault_id, u.display_label, share.invite_email, share.level, share.sections,
    case
      when share.status = 'pending' and share.expires_at <= now() then 'expired'
      when share.status = 'left' then 'declined'
      else share.status
    end,
    share.expires_at
  from vaults v join users u on u.id = v.owner_id
  where v.id = share.vault_id
$$;

-- A token identifies an invitation to anyone. An id does so only to the person it is addressed to.
create function lock_invitation(invitation_token_hash bytea, target_share_id uuid) returns shares
language plpgsql as $$
declare
  share shares;
begin
  if invitation_token_hash is not null then
    select * into share from shares where token_hash = invitation_token_hash for no key update;
  else
    select * into share from shares
    where id = target_share_id
      and (invite_email = get_current_user_email() or grantee_id = current_user_id())
    for no key update;
  end if;
  if not found then
    perform raise_api_error('not_found', 'The invitation does not exist or was replaced');
  end if;
  return share;
end $$;

create function check_invitation_answerable(share shares) returns void
language plpgsql as $$
begin
  if share.status <> 'pending' then
    perform raise_api_error('not_found', format('The invitation has status %s', share.status));
  elsif share.expires_at <= now() then
    perform raise_api_error('invitation_expired', 'The invitation has expired');
  elsif share.invite_email is distinct from get_current_user_email() then
    perform raise_api_error('invitation_email_mismatch', 'The invitation is for another address');
  end if;
end $$;

create function preview_invitation(invitation_token_hash bytea, target_share_id uuid)
returns invitation
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  return to_invitation(lock_invitation(invitation_token_hash, target_share_id));
end $$;

create function list_invitations() returns setof invitation
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query
  select i.* from shares s, to_invitation(s) i
  where s.invite_email = get_current_user_email() and i.status = 'pending'
  order by s.expires_at desc;
end $$;

create function accept_invitation(invitation_token_hash bytea, target_share_id uuid)
returns invitation
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  share shares := lock_invitation(invitation_token_hash, target_share_id);
begin
  if share.status = 'accepted' and share.grantee_id = current_user_id() then
    return to_invitation(share);
  end if;
  perform check_invitation_answerable(share);

  -- These three cases arise when an account has changed its address to the invited one.
  if share.vault_id = get_owned_vault_id() then
    perform raise_api_error('self_invitation', 'An owner cannot be a grantee of their own vault');
  elsif share.vault_id in (select get_accessible_vault_ids()) then
    perform raise_api_error('share_exists', 'The caller already has a share of this vault');
  end if;
  update shares set grantee_id = null where vault_id = share.vault_id and grantee_id = current_user_id();

  update shares set status = 'accepted', grantee_id = current_user_id() where id = share.id
  returning * into share;
  return to_invitation(share);
end $$;

create function decline_invitation(invitation_token_hash bytea, target_share_id uuid)
returns invitation
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  share shares := lock_invitation(invitation_token_hash, target_share_id);
begin
  if share.status = 'declined' and share.invite_email = get_current_user_email() then
    return to_invitation(share);
  end if;
  perform check_invitation_answerable(share);
  update shares set status = 'declined' where id = share.id returning * into share;
  return to_invitation(share);
end $$;

-- Leaves an accepted share, or dismisses a revoked one.
create function leave_vault(target_vault_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update shares set grantee_id = null
  where vault_id = target_vault_id and grantee_id = current_user_id();
  if not found then
    perform raise_api_error(
      'write_forbidden', format('The caller has no share of vault %s', target_vault_id)
    );
  end if;
end $$;

grant execute on function
  enqueue_release_notices, get_current_user_email, preview_invitation, list_invitations,
  accept_invitation, decline_invitation, leave_vault
to legacy_vault_app;
