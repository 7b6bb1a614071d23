import { sql } from 'kysely';

/** A function makes the busiest call one round trip, with statements that are planned once. */
export const storeSharedItem = sql`
  create function store_shared_item(
    sender uuid, recipient uuid,
    item_kind text, item_key text, item_version bigint, item_payload jsonb
  ) returns text language plpgsql as $$
  declare
    switch_is_on boolean;
  begin
    -- The lock makes a Leave or a switch-off fall wholly before or wholly after this item.
    select case item_kind when 'session' then share_sessions else share_summaries end
    into switch_is_on
    from coach_links
    where user_id = sender and coach_id = recipient and status = 'active'
    for share;

    if not found then return 'link_ended'; end if;
    if not switch_is_on then return 'sharing_off'; end if;

    -- Writers share this lock, and the coach takes it alone to read a page.
    perform pg_advisory_xact_lock_shared(hashtextextended(recipient::text, 0));

    insert into shared_items (user_id, coach_id, kind, key, version, payload)
    values (sender, recipient, item_kind, item_key, item_version, item_payload)
    on conflict (user_id, coach_id, kind, key) do update
    set version = excluded.version, payload = excluded.payload,
        position = excluded.position, received_at = excluded.received_at
    where shared_items.version < excluded.version;

    return 'stored';
  end
  $$
`;
