create function add_cart_item(p_circle_id uuid, p_id uuid, p_photo_id uuid, p_note text)
returns void language plpgsql security definer set search_path from current as $$
declare
  photo_state text;
begin
  perform lock_joined_circle(p_circle_id);
  if exists (
    select from cart_items where id = p_id and circle_id = p_circle_id and added_by = current_user_id()
  ) then
    return;
  elsif (select count(*) from cart_items where circle_id = p_circle_id) >= get_limit('cartItems') then
    perform raise_refusal('cart_full');
  end if;

  -- The row lock makes a concurrent verdict wait, so that its trigger sees the new item.
  update photos set circle_id = p_circle_id
  where id = p_photo_id and owner_id = current_user_id() and state <> 'uploading'
    and (circle_id is null or circle_id = p_circle_id)
  returning state into photo_state;

  if not found
    or exists (select from cart_items where photo_id = p_photo_id)
    or exists (
      select from asks
      where p_photo_id in (photo_a_id, photo_b_id) and circle_id is distinct from p_circle_id)
  then
    perform raise_refusal('photo_not_found');
  end if;

  insert into cart_items (id, circle_id, added_by, photo_id, note)
  values (p_id, p_circle_id, current_user_id(), p_photo_id, nullif(p_note, ''))
  on conflict (id) do nothing;

  if not found then
    perform raise_refusal('id_in_use');
  elsif photo_state = 'approved' then
    perform notify_circle(p_circle_id, 'circle_cart_item', current_user_id());
  end if;
end $$;

create function can_view_cart_item(p_item cart_items) returns boolean
language plpgsql stable security definer set search_path from current as $$
begin
  return can_view_circle_content(p_item.circle_id, p_item.added_by, 'cartItem', p_item.id)
     and (p_item.added_by = current_user_id()
          or exists (select from photos where id = p_item.photo_id and state = 'approved'));
end $$;

create function can_view_cart_photo(p_photo_id uuid) returns boolean
language plpgsql stable security definer set search_path from current as $$
begin
  return exists (select from cart_items where photo_id = p_photo_id and can_view_cart_item(cart_items));
end $$;

create function remove_cart_item(p_circle_id uuid, p_item_id uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  circle_owner_id uuid := (lock_joined_circle(p_circle_id)).owner_id;
  author_id uuid;
begin
  select added_by into author_id from cart_items
  where id = p_item_id and circle_id = p_circle_id and can_view_cart_item(cart_items);

  if not found then
    return;
  elsif current_user_id() not in (author_id, circle_owner_id) then
    perform raise_refusal('not_cart_item_author');
  end if;
  delete from cart_items where id = p_item_id;
end $$;

create function publish_cart_change() returns trigger language plpgsql as $$
declare
  changed_circle_id uuid := coalesce(new.circle_id, old.circle_id);
begin
  perform publish_change('circle_' || changed_circle_id, 'cart', changed_circle_id);
  return null;
end $$;

create trigger publish_change after insert or delete on cart_items
for each row execute function publish_cart_change();

create function apply_photo_verdict_to_cart() returns trigger language plpgsql as $$
begin
  if not exists (select from cart_items where photo_id = new.id) then
    return null;
  end if;
  perform publish_change('circle_' || new.circle_id, 'cart', new.circle_id);
  if new.state = 'approved' then
    perform notify_circle(new.circle_id, 'circle_cart_item', new.owner_id);
  elsif old.state = 'pending' then
    perform notify_users(
      array[new.owner_id], 'circle_cart_rejection', p_circle_id => new.circle_id,
      p_data => jsonb_build_object('reasonCode', new.rejection_reason));
  end if;
  return null;
end $$;

create trigger update_cart after update of state on photos
for each row when (new.state <> old.state and new.state in ('approved', 'rejected'))
execute function apply_photo_verdict_to_cart();

-- Another member's photo can go into a new ask only while it is in the cart.
create function require_borrowed_photos_in_cart() returns trigger language plpgsql as $$
begin
  if exists (
    select from photos
    where id in (new.photo_a_id, new.photo_b_id) and circle_id is not null
      and owner_id <> new.owner_id
      and not exists (select from cart_items where photo_id = photos.id)
  ) then
    perform raise_refusal('photo_not_found');
  end if;
  return new;
end $$;

create trigger require_cart_photos before insert on asks
for each row when (new.circle_id is not null)
execute function require_borrowed_photos_in_cart();
