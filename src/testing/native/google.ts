import { nativeError } from './bridge';

const SIGN_IN_CANCELLED = '12501';
let idToken: string | undefined;

/** Left alone, the person closes Google's account chooser. */
export const google = {
  answerWith(token: string) {
    idToken = token;
  },
  reset() {
    idToken = undefined;
  },
};

export const RNGoogleSignin = {
  getConstants: () => ({ SIGN_IN_CANCELLED }),
  async configure() {},
  playServicesAvailable: async () => true,
  async signIn() {
    if (!idToken) {
      throw nativeError(SIGN_IN_CANCELLED, 'Sign in action cancelled');
    }
    const user = { id: '1', email: 'sample@example.com', name: 'Sample user' };
    return { idToken, user, scopes: [], serverAuthCode: null };
  },
  signOut: async () => null,
};
