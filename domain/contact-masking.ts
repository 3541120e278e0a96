export function maskContacts(text: string): { text: string; masked: boolean } {
  return { text, masked: false };
}
