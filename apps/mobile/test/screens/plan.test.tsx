import { screen } from '@testing-library/react-native';
import { openApp, phoneOf } from '../support/app';
import { answerDialog, openTab, press } from '../support/gestures';
import { createTeam } from '../support/team';

async function openPlan(person, phone = phoneOf(person)) {
  await openApp(person, phone);
  await openTab('Team');
  await press(/^Plan/);
  await screen.findByText('Usage');
  return phone;
}

test('buying the yearly subscription puts the team on Pro', async () => {
  const { owner } = await createTeam();
  await openPlan(owner);
  await press(/£199.99 a year/);
  await press('Upgrade to Pro');
  expect(await screen.findByText(/^Yearly subscription .* Renews on/)).toBeOnTheScreen();
});

test('a purchase that never reached the server can be restored', async () => {
  const { owner } = await createTeam();
  const phone = await openPlan(owner);
  await phone.billing.purchase('cardhaul_pro_monthly');
  await press('Restore purchases');
  expect(await screen.findByText(/^Monthly subscription/)).toBeOnTheScreen();
});

test('nobody is charged while the server is out of reach', async () => {
  const { owner } = await createTeam();
  const phone = await openPlan(owner);
  phone.goOffline();
  await press('Upgrade to Pro');
  await answerDialog(phone, 'OK');
  expect(await phone.billing.restore()).toEqual([]);
});

test('a member is told who can upgrade', async () => {
  const { member } = await createTeam();
  await openPlan(member);
  expect(screen.getByText(/^An owner or admin can upgrade/)).toBeOnTheScreen();
});

test('without Billing there is usage, and nothing to buy', async () => {
  const { owner } = await createTeam();
  await openPlan(owner, { ...phoneOf(owner), billing: undefined });
  expect(screen.getByText('4 of 5')).toBeOnTheScreen();
  expect(screen.queryByText(/prices|Upgrade|Restore/)).not.toBeOnTheScreen();
});
