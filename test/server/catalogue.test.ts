import SwaggerParser from '@apidevtools/swagger-parser';
import { endpoints, errors, limits } from '@pov/contract';
import { migrateDatabase } from '@pov/server';
import { expect, test } from 'vitest';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
const schemas = `(select oid from pg_namespace where nspname !~ '^pg_|^information_schema$')`;

async function listLiteralArguments(functionName) {
  const rows = await world.query(
    `select distinct (regexp_matches(pg_get_functiondef(oid), $1, 'g'))[1] as argument
     from pg_proc where pronamespace = 'app'::regnamespace`,
    [`${functionName}\\(\\s*'(\\w+)'`],
  );
  expect(rows).not.toEqual([]);
  return rows.map(({ argument }) => argument);
}

test('every table has row-level security', async () => {
  const query = `select relname from pg_class where relnamespace in ${schemas} and relkind in ('r', 'p') and not relrowsecurity`;
  expect(await world.query(query)).toEqual([]);
});

test('no function is open to PUBLIC', async () => {
  const query = `select proname from pg_proc where pronamespace in ${schemas} and has_function_privilege('public', oid, 'execute')`;
  expect(await world.query(query)).toEqual([]);
});

test('every definer function pins its search_path', async () => {
  const query = `select proname from pg_proc where pronamespace in ${schemas} and prosecdef
    and not coalesce(proconfig @> '{"search_path=app, pg_temp"}', false)`;
  expect(await world.query(query)).toEqual([]);
});

test('the request role owns nothing and cannot bypass row-level security', async () => {
  const query = `select rolsuper, rolbypassrls, exists (select from pg_class where relowner = pg_roles.oid) as owns_relation
    from pg_roles where rolname = 'app_request'`;
  expect(await world.query(query)).toEqual([
    { rolsuper: false, rolbypassrls: false, owns_relation: false },
  ]);
});

test.each([
  'select count_yes from tallies',
  'select from asks_with_access',
  'select from visible_people',
  'update tallies set count_yes = 9',
  'update balances set points = 9',
  'update users set is_pro = true',
  'delete from votes',
  'select contact from accounts',
])('the request role may not run "%s"', async (statement) => {
  await expect(world.queryAs(null, statement)).rejects.toThrow('permission denied');
});

test('every limit that SQL reads is in the contract', async () => {
  expect((await listLiteralArguments('get_limit')).filter((name) => !(name in limits))).toEqual([]);
});

test('every refusal that SQL raises has a message in the contract', async () => {
  expect((await listLiteralArguments('raise_refusal')).filter((code) => !(code in errors))).toEqual(
    [],
  );
});

test('reloading the definitions on two servers at once keeps the data and every constraint', async () => {
  const user = await world.createUser();
  const ask = await world.createAsk(user);
  const listConstraints = () =>
    world.query(
      `select conname from pg_constraint union all select indexname from pg_indexes order by 1`,
    );
  const constraints = await listConstraints();

  await world.query(`comment on schema app is 'another release'`);
  await Promise.all([migrateDatabase(world.databaseUrl), migrateDatabase(world.databaseUrl)]);

  expect(await user.api.getAsk({ askId: ask.id })).toEqual(ask);
  expect(await listConstraints()).toEqual(constraints);
});

test('the OpenAPI document is valid and has every endpoint', async () => {
  const document = await SwaggerParser.validate(await world.signedOutApi.getOpenApiDocument());
  const operationIds = Object.values(document.paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  expect(operationIds.sort()).toEqual(Object.keys(endpoints).sort());
});
