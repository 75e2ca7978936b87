import { LIMITS, codeCheckSchema } from '@cardhaul/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { EntryLinks } from '../components/entry/EntryLinks';
import { EntryScreen } from '../components/entry/EntryScreen';
import { FormTextField } from '../components/FormTextField';
import { useAction } from '../hooks/useAction';
import { useSession } from '../hooks/useSession';
import { useSubmit } from '../hooks/useSubmit';
import type { SignInProps } from '../navigation/signInRoutes';
import { fonts, textStyles } from '../theme';

export function SignInCodeScreen({ navigation, route }: SignInProps<'SignInCode'>) {
  const { email } = route.params;
  const { requestCode, verifyCode } = useSession();
  const [wasResent, setWasResent] = useState(false);
  const form = useForm({
    resolver: zodResolver(codeCheckSchema),
    defaultValues: { email, code: '' },
  });

  const signIn = useSubmit(form, 'code', ({ code }) => verifyCode(email, code));
  const resend = useAction("Couldn't send a new code", async () => {
    await requestCode(email);
    form.reset();
    setWasResent(true);
  });

  function signInOnceComplete(code: string) {
    if (codeCheckSchema.safeParse({ email, code }).success) signIn.run();
  }

  return (
    <EntryScreen
      title="Check your email"
      message={`Enter the ${LIMITS.signInCodeDigits}-digit code that we sent to ${email}.`}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        hint={wasResent ? 'A new code is on its way.' : undefined}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        style={styles.code}
        onChangeText={signInOnceComplete}
      />
      <Button label="Sign in" busy={signIn.pending} onPress={signIn.run} />
      <EntryLinks>
        <Button
          variant="plain"
          label="Resend code"
          disabled={resend.pending}
          onPress={resend.run}
        />
        <Button variant="plain" label="Change email" onPress={() => navigation.goBack()} />
      </EntryLinks>
    </EntryScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.semibold,
    fontSize: textStyles.title.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
