import type { Role } from '@cardhaul/domain';
import type { AppContext } from '../src/context';
import { activateMembership } from '../src/db/memberships';
import { renameUser } from '../src/services/accounts';
import { findOrCreateUser } from '../src/services/signIn';
import { createTeam } from '../src/services/teams';
import { writeTeam, type Caller } from '../src/services/teamWrite';
import { seedDemoDirectory } from './demoDirectory';
import { seedDemoPages } from './demoPages';

const NAMES: Record<Role, string> = {
  owner: 'Olivia Hart',
  admin: 'Arjun Rao',
  member: 'Mia Lindqvist',
  viewer: 'Vincent Dubois',
};

const emailOf = (role: string) => `${role}@northwind.example`;

async function createUser(context: AppContext, role: Role): Promise<string> {
  const { id } = await findOrCreateUser(context.pool, emailOf(role), context.now());
  await renameUser(context, id, NAMES[role]);
  return id;
}

async function addTeammate(context: AppContext, teamId: string, role: Role): Promise<Caller> {
  const userId = await createUser(context, role);
  await writeTeam(context, teamId, (write) => activateMembership(write, userId, role));
  return { userId, teamId, role };
}

async function createDemoTeam(context: AppContext): Promise<void> {
  const userId = await createUser(context, 'owner');
  const { id: teamId } = await createTeam(context, userId, 'Northwind Robotics');
  const owner: Caller = { userId, teamId, role: 'owner' };
  const admin = await addTeammate(context, teamId, 'admin');
  const member = await addTeammate(context, teamId, 'member');
  await addTeammate(context, teamId, 'viewer');
  await seedDemoDirectory(context, owner, [owner, admin, member]);
  await seedDemoPages(context, owner);
}

/** Makes the demo team in a database that has none of its people yet, and gives its logins. */
export async function seedDemoTeam(context: AppContext) {
  const logins = Object.keys(NAMES).map((role) => ({ role, email: emailOf(role) }));
  const emails = logins.map((login) => login.email);
  const { rowCount } = await context.pool.query('SELECT FROM users WHERE email = ANY($1)', [
    emails,
  ]);
  if (rowCount === 0) await createDemoTeam(context);
  return logins;
}
