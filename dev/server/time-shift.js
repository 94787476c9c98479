const BY_VAULT = 'vault_id in (select id from vaults where owner_id = $1)';

/** The rows that belong to the user `$1`, by table. */
const ROW_CONDITIONS = {
  users: 'id = $1',
  sessions: 'user_id = $1',
  challenges: 'email in (select email from users where id = $1)',
  shares: BY_VAULT,
  access_requests: BY_VAULT,
  profiles: BY_VAULT,
  entries: BY_VAULT,
  contacts: BY_VAULT,
  documents: BY_VAULT,
  messages: BY_VAULT,
  activity: BY_VAULT,
};

async function listTimestampColumns(client, tableName) {
  const { rows } = await client.query(
    `select quote_ident(attname) as name from pg_attribute
     where attrelid = $1::regclass and atttypid = 'timestamptz'::regtype`,
    [tableName],
  );
  return rows.map(({ name }) => name);
}

/** Moves every timestamp of a user and their vault into the past, as if `minutes` had elapsed. */
export async function shiftTime({ ownerPool }, { userId, minutes }) {
  for (const [tableName, condition] of Object.entries(ROW_CONDITIONS)) {
    const columns = await listTimestampColumns(ownerPool, tableName);
    const assignments = columns.map((column) => `${column} = ${column} - $2 * interval '1 minute'`);
    const statement = `update ${tableName} set ${assignments.join(', ')} where ${condition}`;
    await ownerPool.query(statement, [userId, minutes]);
  }
}
