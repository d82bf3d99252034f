-- `key_index` is the zero-based index in `p_contact_keys` of the key that matched.
create function match_contacts(p_contact_keys text[])
returns table (key_index integer, person jsonb)
language sql security definer set search_path from current as $$
  select consume_user_quota(
    'contact-lookups', get_limit('contactLookupsPerDay'), 1, 'contact_lookup_limit',
    p_cost => cardinality(p_contact_keys));

  select lookup.ordinality::integer - 1, build_person(users)
  from unnest(p_contact_keys) with ordinality lookup (contact_key)
  join accounts using (contact_key)
  join users using (id)
  where accounts.contact not like '%@%' -- The hash of an email address finds nobody.
    and is_discoverable
    and id <> current_user_id()
    and is_person_findable(current_user_id(), id);
$$;

create function list_matched_people(p_user_ids uuid[]) returns setof jsonb
language sql stable security definer set search_path from current as $$
  select build_person(users) from users
  where id = any (p_user_ids) and is_person_findable(current_user_id(), id);
$$;
