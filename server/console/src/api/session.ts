import { useSyncExternalStore } from 'react';

// The browser keeps no refresh token, so an administrator's session ends when its access token expires.
const STORAGE_KEY = 'paraph.session';

interface Session {
  userId: string;
  accessToken: string;
}

/** It stays in the storage, because removing it would also close the unsaved forms of other tabs. */
let refusedAccessToken: string | undefined;

export function getSession(): Session | null {
  const session: Session | null = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
  return session?.accessToken === refusedAccessToken ? null : session;
}

/** The browser sends a storage event to the other tabs only. */
function notifyCurrentTab(): void {
  dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

/** Signs every tab in, or out when `session` is null. */
export function setSession(session: Session | null): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  notifyCurrentTab();
}

/** Returns only the current tab to the sign-in page. */
export function markSessionRefused(): void {
  refusedAccessToken = getSession()?.accessToken;
  notifyCurrentTab();
}

const getUserId = () => getSession()?.userId;

/** A new session of the same user does not call `onChange`, so that open forms keep their input. */
export function subscribeToUserId(onChange: () => void): () => void {
  let userId = getUserId();
  function handleStorageEvent() {
    if (userId !== getUserId()) {
      userId = getUserId();
      onChange();
    }
  }
  addEventListener('storage', handleStorageEvent);
  return () => removeEventListener('storage', handleStorageEvent);
}

export function useUserId(): string | undefined {
  return useSyncExternalStore(subscribeToUserId, getUserId);
}
