-- Grants and row policies of the application role. A table that is absent here is closed to it.
-- UPDATE is granted per column, so that no row can move to another vault or section.

grant select, update (waiting_period_days) on vaults to legacy_vault_app;
create policy vaults_select on vaults for select to legacy_vault_app
  using (id in (select get_accessible_vault_ids()));
create policy vaults_update on vaults for update to legacy_vault_app
  using (owner_id = current_user_id());

grant select, update (content, version, updated_at) on profiles to legacy_vault_app;
create policy profiles_select on profiles for select to legacy_vault_app
  using ((vault_id, 'profile') in (select * from get_readable_sections()));
create policy profiles_update on profiles for update to legacy_vault_app
  using (vault_id in (select get_editable_vault_ids()));

grant select, insert, delete, update (content, version, updated_at)
  on entries to legacy_vault_app;
create policy entries_select on entries for select to legacy_vault_app
  using ((vault_id, section) in (select * from get_readable_sections()));
create policy entries_insert on entries for insert to legacy_vault_app
  with check (vault_id in (select get_editable_vault_ids()));
create policy entries_update on entries for update to legacy_vault_app
  using (vault_id in (select get_editable_vault_ids()));
create policy entries_delete on entries for delete to legacy_vault_app
  using (vault_id = (select get_owned_vault_id()));

grant select, insert, delete, update (content, version, updated_at, call_order)
  on contacts to legacy_vault_app;
create policy contacts_select on contacts for select to legacy_vault_app
  using ((vault_id, section) in (select * from get_readable_sections()));
create policy contacts_insert on contacts for insert to legacy_vault_app
  with check (vault_id in (select get_editable_vault_ids()));
create policy contacts_update on contacts for update to legacy_vault_app
  using (vault_id in (select get_editable_vault_ids()));
create policy contacts_delete on contacts for delete to legacy_vault_app
  using (vault_id = (select get_owned_vault_id()));

grant select, insert, delete, update (content, version, updated_at)
  on documents to legacy_vault_app;
create policy documents_select on documents for select to legacy_vault_app
  using ((vault_id, 'documents') in (select * from get_readable_sections()));
create policy documents_insert on documents for insert to legacy_vault_app
  with check (vault_id in (select get_editable_vault_ids()));
create policy documents_update on documents for update to legacy_vault_app
  using (vault_id in (select get_editable_vault_ids()));
create policy documents_delete on documents for delete to legacy_vault_app
  using (vault_id = (select get_owned_vault_id()));

grant select, insert, delete, update (content, version, updated_at, status, release_on_death)
  on messages to legacy_vault_app;
create policy messages_owner on messages for all to legacy_vault_app
  using (vault_id = (select get_owned_vault_id()));
create policy messages_recipient on messages for select to legacy_vault_app
  using (id in (select get_received_message_ids()));

-- A recipient does not see the other recipients.
grant select, insert, delete on message_recipients to legacy_vault_app;
create policy message_recipients_owner on message_recipients for all to legacy_vault_app
  using (vault_id = (select get_owned_vault_id()));

-- Only accept_invitation() sets grantee_id. The trigger shares_guard limits the status.
grant select, insert, update (
  invite_email, content, level, sections, status, token_hash, expires_at, is_email_sent,
  reminded_at, can_request_access, emergency_sections, invite_on_access
) on shares to legacy_vault_app;
create policy shares_select on shares for select to legacy_vault_app
  using (vault_id = (select get_owned_vault_id()));
create policy shares_insert on shares for insert to legacy_vault_app
  with check (vault_id = (select get_owned_vault_id()) and status = 'pending' and grantee_id is null);
create policy shares_update on shares for update to legacy_vault_app
  using (vault_id = (select get_owned_vault_id()));

-- Append-only. Triggers and functions record every action other than these two reads.
grant select, insert on activity to legacy_vault_app;
create policy activity_select on activity for select to legacy_vault_app
  using (vault_id = (select get_owned_vault_id()));
create policy activity_insert on activity for insert to legacy_vault_app
  with check (
    vault_id in (select get_accessible_vault_ids()) and action in ('downloaded', 'exported')
  );

grant select on revisions to legacy_vault_app;
create policy revisions_select on revisions for select to legacy_vault_app
  using (vault_id = (select get_owned_vault_id()));
