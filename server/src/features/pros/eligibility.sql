-- Which Pros may be asked about an ask. The list, a new request and an open request all use this.

-- The Pros who pass the age rule and the circle rule. Sharing a circle does not lift the age rule.
create function list_candidate_pros(p_ask asks) returns setof users language sql stable as $$
  select pro.* from users pro, users asker
  where asker.id = p_ask.owner_id and pro.is_pro and pro.id <> asker.id
    and (
      exists (select from list_friend_ids(p_ask.owner_id) friend_id where friend_id = pro.id)
      or (is_teen(pro.birth_date, pro.time_zone) = p_ask.is_posted_by_teen
        and is_teen(asker.birth_date, asker.time_zone) = p_ask.is_posted_by_teen))
    and (
      p_ask.audience <> 'circle'
      or (pro.id in (select user_id from circle_members where circle_id = p_ask.circle_id)
        and is_circle_member(asker.id, p_ask.circle_id)));
$$;

create function is_pro_eligible(p_pro_id uuid, p_ask asks) returns boolean
language plpgsql stable as $$
begin
  return exists (select from list_candidate_pros(p_ask) where id = p_pro_id)
     and is_person_visible(p_ask.owner_id, p_pro_id)
     and is_person_visible(p_pro_id, p_ask.owner_id);
end $$;

-- The eligible Pros whom the ask's owner has not asked yet, as the contract's `ProOption`.
create function list_pro_options(p_ask_id uuid) returns setof jsonb
language plpgsql stable security definer set search_path from current as $$
declare
  max_option_count constant integer := 50;
  ask asks;
begin
  select * into ask from asks
  where id = p_ask_id and owner_id = current_user_id() and deleted_at is null;
  if not found then
    perform raise_refusal('not_found');
  end if;

  return query
    select get_profile(id)::jsonb || jsonb_build_object('isFriend', is_friend)
    from (
      select
        pro.id,
        pro.id in (select list_friend_ids(ask.owner_id)) as is_friend,
        get_accuracy_percent(balances) as accuracy_percent,
        decided_calls
      from list_candidate_pros(ask) pro join balances on balances.user_id = pro.id
      where not exists (select from pro_requests where ask_id = ask.id and pro_id = pro.id)
      order by is_friend desc, accuracy_percent desc nulls last, decided_calls desc, pro.id
      offset 0 -- Keeps the check below outside the sort, so that it stops at the limit.
    ) ranked
    where is_pro_eligible(id, ask)
    order by is_friend desc, accuracy_percent desc nulls last, decided_calls desc, id
    limit max_option_count;
end $$;
