import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The screens of someone who is signed out. */
export type SignInRoutes = {
  Welcome: undefined;
  SignInCode: { email: string };
};

export type SignInProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<
  SignInRoutes,
  Name
>;
