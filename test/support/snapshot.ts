const LIST_TABLES_SQL = `
  select quote_ident(table_name) as name,
    string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.columns
  where table_schema = 'public' and is_generated = 'NEVER'
  group by table_name`;

/** Foreign keys are checked at the end of a statement, so table order does not matter. */
function combineStatements(statements) {
  const steps = statements.map((sql, index) => `step${index} as (${sql})`);
  return `with ${steps.join(', ')} select`;
}

/**
 * Copies the rows of every table, and returns a function that restores them and
 * the clock. Restoring is much faster than creating the data through the API.
 */
export async function takeSnapshot(server) {
  const snapshotTime = server.clock.now();
  const tables = await server.sql(LIST_TABLES_SQL);
  await server.sql('create schema snapshot');
  for (const { name, columns } of tables) {
    await server.sql(
      `create table snapshot.${name} as select ${columns} from ${name}`,
    );
  }
  const deletes = tables.map(({ name }) => `delete from ${name}`);
  const inserts = tables.map(
    ({ name, columns }) =>
      `insert into ${name} (${columns}) overriding system value select * from snapshot.${name}`,
  );

  return async function restoreSnapshot() {
    await server.sql(combineStatements(deletes));
    await server.sql(combineStatements(inserts));
    server.clock.hold(snapshotTime);
  };
}
