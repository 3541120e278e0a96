import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { GoogleOutcome } from '../types/google-sign-in.types';
import { settings } from './settings.service';

/** iOS needs a client id of its own, built into the app. */
export const canSignInWithGoogle =
  Platform.OS !== 'ios' || settings.googleIosClientId !== undefined;

/** `webClientId` is the server's, which the ID token is made out to. */
export async function signInWithGoogle(
  webClientId: string,
): Promise<GoogleOutcome> {
  try {
    const iosClientId = settings.googleIosClientId;
    GoogleSignin.configure({ webClientId, iosClientId });
    await GoogleSignin.hasPlayServices();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
      return { status: 'cancelled' };
    }
    // Our own session takes over, and the next sign-in offers every account.
    await GoogleSignin.signOut();
    const { idToken } = response.data;
    return idToken ? { status: 'signed-in', idToken } : { status: 'failed' };
  } catch {
    return { status: 'failed' };
  }
}
