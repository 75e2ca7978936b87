import { codeRequestSchema } from '@cardhaul/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../components/Button';
import { EntryScreen } from '../components/entry/EntryScreen';
import { FormTextField } from '../components/FormTextField';
import { useSession } from '../hooks/useSession';
import { useSubmit } from '../hooks/useSubmit';
import type { SignInProps } from '../navigation/signInRoutes';

type Props = SignInProps<'Welcome'> & { isInvited: boolean };

export function WelcomeScreen({ navigation, isInvited }: Props) {
  const { requestCode } = useSession();
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email: '' } });
  const send = useSubmit(form, 'email', async ({ email }) => {
    await requestCode(email);
    navigation.navigate('SignInCode', { email });
  });

  return (
    <EntryScreen
      title={isInvited ? 'Sign in to join your team' : 'Sign in or get started'}
      message="We'll email you a one-time code."
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Work email"
        placeholder="name@company.com"
        kind="email"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={() => send.run()}
      />
      <Button label="Send code" busy={send.pending} onPress={send.run} />
    </EntryScreen>
  );
}
