import { openApp } from './app';
import { press } from './gestures';
import { createTeam } from './team';

/** A team whose member has added Jörg Müller. */
export async function teamWithContact(fields = {}) {
  const team = await createTeam();
  const contact = await team.member.create('contacts', {
    first_name: 'Jörg',
    last_name: 'Müller',
    ...fields,
  });
  return { ...team, contact };
}

export async function openContact(person, phoneInHand?) {
  const phone = await openApp(person, phoneInHand);
  await press(/Jörg Müller/);
  return phone;
}
