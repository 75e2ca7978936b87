import { profileSchema } from '@cardhaul/domain';
import { useState } from 'react';
import { Button } from '../components/Button';
import { Field } from '../components/Field';
import { FormScreen } from '../components/FormScreen';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { Segments } from '../components/Segments';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { NameForm } from '../components/team/NameForm';
import { OwnerHandover, type HandoverStep } from '../components/team/OwnerHandover';
import { useAction } from '../hooks/useAction';
import { useAppearance } from '../hooks/useAppearance';
import { useDeleteAccount } from '../hooks/team/useDeparture';
import { useMembership } from '../hooks/useMembership';
import { useSession } from '../hooks/useSession';
import { useTeamChanges } from '../hooks/team/useTeamChanges';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AccountScreen() {
  const { user, role } = useMembership();
  const { renameSelf } = useTeamChanges();
  const appearance = useAppearance();
  const chooseAppearance = useAction("Couldn't save your choice", appearance.choose);
  const signOut = useAction("Couldn't sign out", useSession().signOut);
  const deleteAccount = useDeleteAccount();
  const [step, setStep] = useState<HandoverStep>(null);

  return (
    <FormScreen title="Account" banner={<OfflineBanner />}>
      <NameForm
        label="Your name"
        hint="Teammates see it on your notes and tasks."
        savedName={user.display_name}
        schema={profileSchema.shape.display_name}
        onSave={renameSelf}
      />
      <Field label="Appearance">
        <Segments
          role="radio"
          options={APPEARANCES}
          value={appearance.choice}
          onChange={chooseAppearance.run}
        />
      </Field>
      <RowGroup title="Signing in">
        <Row icon="mail-outline" label="Email" detail={user.email} />
      </RowGroup>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label="Sign out"
        busy={signOut.pending}
        onPress={signOut.run}
      />
      <RowGroup
        title="Your data"
        footnote="Erases your name, email and digital card. Contacts that you added stay with the team."
      >
        <Row
          icon="trash-outline"
          label="Delete account"
          destructive
          disabled={deleteAccount.pending}
          onPress={role === 'owner' ? () => setStep('choose') : deleteAccount.run}
        />
      </RowGroup>
      <OwnerHandover
        step={step}
        onStep={setStep}
        onTransferred={deleteAccount.run}
        onDeleted={deleteAccount.run}
      />
    </FormScreen>
  );
}
