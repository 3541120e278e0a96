export const account = {
  errors: {
    offline: 'No connection. Try again when you are back online.',
    expired: 'This could not be sent within 24 hours.',
    unexpected: 'Something went wrong. Please try again.',
  },
  suspended:
    'Your account is suspended. You can browse, but not post or send messages.',
  fields: {
    displayName: 'Display name',
    displayNameHint: 'Everyone can see this. A first name is enough.',
    email: 'Email',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    newPasswordHint: 'At least {{min}} characters.',
    showPassword: 'Show what is typed',
    hidePassword: 'Hide what is typed',
  },
  signIn: {
    title: 'Sign in',
    headline: 'Welcome back',
    pitch: 'Save sales, message sellers and post your own.',
    forgot: 'Forgot password?',
    google: 'Continue with Google',
    googleFailed: 'Google sign-in didn’t work. Please try again.',
    switch: 'New here? Create an account',
    ended: 'You were signed out.',
  },
  register: {
    title: 'Create account',
    headline: 'Join your neighbors',
    switch: 'I already have an account',
  },
  privacy: {
    title: 'Privacy and rules',
  },
} as const;
