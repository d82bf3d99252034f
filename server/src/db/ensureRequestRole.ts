import pg from 'pg';

const insufficientPrivilegeState = '42501';

const createRole = `
  do $$
  begin
    if to_regrole('app_request') is null then
      create role app_request nologin;
    end if;
  exception when duplicate_object or unique_violation then
    null; -- Roles are shared by a cluster, and another database's server created it first.
  end $$`;

// From PostgreSQL 16, a role's creator is a member that may not switch to it until it is granted.
const grantRole = `
  do $$
  declare
    privilege text :=
      case when current_setting('server_version_num')::integer >= 160000 then 'set' else 'member' end;
  begin
    if not pg_has_role('app_request', privilege) then
      grant app_request to current_user;
    end if;
  end $$`;

/** Makes sure that the role `app_request` exists and that the connected role may switch to it. */
export async function ensureRequestRole(client: pg.ClientBase): Promise<void> {
  try {
    await client.query(createRole);
    await client.query(grantRole);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === insufficientPrivilegeState)) {
      throw error;
    }
    throw new Error(
      'The user of DATABASE_URL may not switch to the role app_request. As an administrator, run ' +
        '"create role app_request nologin" unless it exists, then "grant app_request to <user>".',
      { cause: error },
    );
  }
}
