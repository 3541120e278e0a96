/// <reference types="google.accounts" />
import type { GoogleOutcome } from '../types/google-sign-in.types';

export const canSignInWithGoogle = true;

/** Fetched at the tap, so that Google hears nothing of anyone else. */
function loadGoogleScript(): Promise<boolean> {
  return new Promise(resolve => {
    const script = document.createElement('script');
    script.src = 'https://accounts.google.com/gsi/client';
    script.onload = () => resolve(true);
    script.onerror = () => resolve(false);
    document.head.append(script);
  });
}

function openDialog(): HTMLDialogElement {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Google';
  dialog.style.cssText = 'border: 0; border-radius: 20px; padding: 24px';
  dialog.onclick = ({ target }) => target === dialog && dialog.close();
  document.body.append(dialog);
  dialog.showModal();
  return dialog;
}

/** Google gives a page an ID token only through a button that it draws. */
export async function signInWithGoogle(
  webClientId: string,
): Promise<GoogleOutcome> {
  if (!('google' in window) && !(await loadGoogleScript())) {
    return { status: 'failed' };
  }
  const dialog = openDialog();
  const outcome = await new Promise<GoogleOutcome>(resolve => {
    dialog.onclose = () => resolve({ status: 'cancelled' });
    google.accounts.id.initialize({
      client_id: webClientId,
      callback: ({ credential }) =>
        resolve({ status: 'signed-in', idToken: credential }),
    });
    google.accounts.id.renderButton(dialog, {
      type: 'standard',
      shape: 'pill',
    });
  });
  dialog.remove();
  return outcome;
}
