export const onboarding = {
  skip: 'Skip',
  welcome: {
    title: 'Yard sales near you',
    text: 'See what’s new, what’s open right now and how long the drive is.',
  },
  account: {
    title: 'Keep the good finds',
    text: 'With an account you can save sales, message sellers and post your own. Browsing needs none.',
    signIn: 'Sign in or create an account',
    browse: 'Just browse',
  },
  location: {
    title: 'Where should we look?',
    hint: 'Your location is used to find what’s close. No one else sees it.',
    useDevice: 'Use my location',
    postalCode: 'Or enter a postal code',
    go: 'Go',
    denied: 'Location is off for this app. A postal code works too.',
    unavailable:
      'We couldn’t find your location. Try again, or use a postal code.',
    settings: 'Settings',
  },
} as const;
