const clock = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });

export function uses24HourClock(): boolean {
  return !clock.resolvedOptions().hour12;
}
