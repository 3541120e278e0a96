import { SECOND_MS } from '#domain/units';
import { displayNameSchema, emailSchema } from '#domain/user';
import * as z from 'zod';
import { perServer, type Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';

const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];
const KEYS_TIMEOUT_MS = 5 * SECOND_MS;

const identitySchema = z.object({
  sub: z.string().min(1),
  email: emailSchema,
  email_verified: z.literal(true),
  // A surname beside a blurred circle would be enough to find the house.
  given_name: displayNameSchema.catch('Neighbor'),
});

const googleClient = perServer(async () => {
  const { OAuth2Client } = await import('google-auth-library');
  return new OAuth2Client({ transporterOptions: { timeout: KEYS_TIMEOUT_MS } });
});

/** Checks the token's signature, issuer, audience and expiry. */
export async function readGoogleIdentity(context: Context, idToken: string) {
  const audiences = context.settings.GOOGLE_CLIENT_IDS;
  if (audiences.length === 0) {
    throw new Refusal(400, 'unavailable', 'Google sign-in is not set up here.');
  }
  const client = await googleClient(context);
  const { certs } = await client.getFederatedSignonCertsAsync().catch(error => {
    context.log.warn({ err: error }, "Google's keys could not be fetched");
    const message = 'Google could not be reached. Try again in a moment.';
    throw new Refusal(503, 'unavailable', message);
  });
  const ticket = await client
    .verifySignedJwtWithCertsAsync(idToken, certs, audiences, ISSUERS)
    // The library's errors quote the token, so they go no further.
    .catch(() => undefined);

  const identity = identitySchema.safeParse(ticket?.getPayload());
  if (!identity.success) {
    const message = 'Google did not confirm who you are. Try again.';
    throw new Refusal(401, 'wrong_credentials', message);
  }
  const { sub, email, given_name } = identity.data;
  return { googleSubject: sub, email, displayName: given_name };
}
