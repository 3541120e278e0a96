export type Ability = 'location' | 'camera' | 'notifications';

/** `askable` can still be asked for; only the settings can lift `blocked`. */
export type Permission = 'granted' | 'askable' | 'blocked';
