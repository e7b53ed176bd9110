import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** `email` carries over whatever has been typed so far. */
export type SignedOutRoutes = {
  SignIn: undefined;
  SingleSignOn: undefined;
  ForgottenPassword: { email: string };
  SetPassword: {
    email: string;
    /** From an invitation's link. */
    code?: string;
    purpose: 'invitation' | 'reset' | 'codeInHand';
  };
};

export type SignedOutProps<Name extends keyof SignedOutRoutes> =
  NativeStackScreenProps<SignedOutRoutes, Name>;
