/** Hears what other tabs of the app store or remove. */
export function watchOtherTabs(
  onStored: (key: string, text: string | null) => void,
): () => void {
  function report({ key }: StorageEvent) {
    if (key !== null) {
      // The event's own value may be older than this tab's last write.
      onStored(key, localStorage.getItem(key));
    }
  }
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
}

export async function takeTurnAmongTabs(
  name: string,
  work: () => Promise<void>,
): Promise<void> {
  // Absent on a plain-HTTP address other than localhost.
  await (navigator.locks ? navigator.locks.request(name, work) : work());
}
