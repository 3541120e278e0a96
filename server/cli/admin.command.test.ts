import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../testing/server';
import { adminCommand } from './admin.command';

let server;
beforeAll(async () => {
  // The command runs on the real clock.
  server = await startTestServer({ clock: Date });
  vi.stubEnv('DATA_DIR', server.context.settings.DATA_DIR);
  vi.stubEnv('DATABASE_URL', server.context.settings.DATABASE_URL);
});
afterAll(() => server.stop());

async function admin(...args) {
  const print = vi.spyOn(console, 'log').mockReturnValue();
  await adminCommand.parseAsync(args, { from: 'user' });
  return print.mock.lastCall[0];
}

test('grant takes effect on a running server', async () => {
  const owner = await server.register();
  await admin('grant', owner.user.email.toUpperCase());
  expect((await owner.call('getMe')).role).toBe('admin');
});

test('reset-password prints a link that works', async () => {
  const owner = await server.register();
  const printed = await admin('reset-password', owner.user.email);
  const [, token] = printed.match(/reset-password\?token=(\S+)/);
  const body = { token, password: 'three boxes of records' };
  const { user } = await server.guest.call('resetPassword', { body });
  expect(user.id).toBe(owner.id);
});

test.each(['grant', 'reset-password'])(
  '%s names an unknown email',
  async command => {
    await expect(admin(command, 'nobody@example.com')).rejects.toThrow(
      'No account has the email nobody@example.com.',
    );
  },
);
