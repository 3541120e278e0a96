const KEY = 'session-token';

export async function loadToken(): Promise<string | undefined> {
  return localStorage.getItem(KEY) ?? undefined;
}

export async function saveToken(token: string): Promise<void> {
  localStorage.setItem(KEY, token);
}

export async function clearToken(): Promise<void> {
  localStorage.removeItem(KEY);
}
