// A phone runs one copy of the app.

export function watchOtherTabs(
  _onStored: (key: string, text: string | null) => void,
): () => void {
  return () => {};
}

export function takeTurnAmongTabs(
  _name: string,
  work: () => Promise<void>,
): Promise<void> {
  return work();
}
