-- Rates are only ever added. Erasing a verifier's account clears the author and nothing else.
create or replace function keep_rate_history() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then
    if new.author_id is null and to_jsonb(new) - 'author_id' = to_jsonb(old) - 'author_id' then
      return new;
    end if;
  end if;
  raise exception 'rates are append-only' using errcode = 'restrict_violation';
end
$$;

create or replace trigger keep_rate_history before update or delete on rates
  for each row execute function keep_rate_history();
