-- The price and the site are fixed at Book. Only erasure, which also removes the farmer, may clear the site.
create or replace function keep_price_fixed() returns trigger language plpgsql as $$
begin
  if (new.machine_type, new.measured, new.quantity, new.unit, new.rate_snapshot, new.min_charge, new.total)
    is distinct from
    (old.machine_type, old.measured, old.quantity, old.unit, old.rate_snapshot, old.min_charge, old.total)
  then
    raise exception 'The price of a booking is fixed' using errcode = 'check_violation';
  end if;

  if (new.farmer_id, new.region, new.field_polygon, new.pickup, new."drop", new.lat, new.lng)
    is distinct from
    (old.farmer_id, old.region, old.field_polygon, old.pickup, old."drop", old.lat, old.lng)
    and num_nonnulls(new.farmer_id, new.region, new.field_polygon, new.pickup, new."drop", new.lat, new.lng) > 0
  then
    raise exception 'The site of a booking is fixed' using errcode = 'check_violation';
  end if;

  return new;
end
$$;

create or replace trigger keep_price_fixed before update on bookings
  for each row execute function keep_price_fixed();
