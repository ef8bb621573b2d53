import { useSyncExternalStore } from 'react';

// The browser keeps no refresh token, so an administrator's session ends when its access token expires.
const STORAGE_KEY = 'paraph.accessToken';

export function getAccessToken(): string | null {
  return localStorage.getItem(STORAGE_KEY);
}

export function setAccessToken(accessToken: string | null): void {
  if (accessToken) {
    localStorage.setItem(STORAGE_KEY, accessToken);
  } else {
    localStorage.removeItem(STORAGE_KEY);
  }
  // The browser sends this event to the other tabs only.
  dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

export function subscribeToSession(onChange: () => void): () => void {
  const listener = (event: StorageEvent) => event.key === STORAGE_KEY && onChange();
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}

export function useAccessToken(): string | null {
  return useSyncExternalStore(subscribeToSession, getAccessToken);
}
