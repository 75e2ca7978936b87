// Signed-in users and whole teams, made without the sign-in mail or the invite code.
import { randomBytes } from 'node:crypto';
import { activateMembership } from '../../src/db/memberships';
import { updateUser } from '../../src/db/users';
import { openSession } from '../../src/services/sessions';
import { findOrCreateUser } from '../../src/services/signIn';
import { createTeam } from '../../src/services/teams';
import { writeTeam } from '../../src/services/teamWrite';

const NAMES = {
  owner: 'Olivia Owner',
  admin: 'Adam Admin',
  member: 'Mia Member',
  viewer: 'Victor Viewer',
};

export const newEmail = () => `user-${randomBytes(6).toString('hex')}@example.com`;

export async function createTestUser({ pool, now }, name = 'Nina Newcomer') {
  const user = await findOrCreateUser(pool, newEmail(), now());
  await updateUser(pool, { ...user, display_name: name });
  return { id: user.id, email: user.email, name, token: await openSession(pool, user.id, now()) };
}

/** An owner, and one more person for each of `roles`. `people` lists them all, the owner first. */
export async function createTestTeam(
  context,
  { name = 'Acme', roles = ['admin', 'member', 'viewer'] } = {},
) {
  const people = await Promise.all(
    ['owner', ...roles.filter((role) => role !== 'owner')].map(async (role) => ({
      ...(await createTestUser(context, NAMES[role])),
      role,
    })),
  );
  const [owner, ...others] = people;
  const team = await createTeam(context, owner.id, name);
  await writeTeam(context, team.id, async (write) => {
    for (const { id, role } of others) await activateMembership(write, id, role);
  });
  return withPeople(team, people);
}

/** Also offers the first person of each role under its name, as `team.owner` or `team.viewer`. */
export const withPeople = (team, people) => ({
  ...team,
  ...Object.fromEntries(people.toReversed().map((person) => [person.role, person])),
  people,
});
