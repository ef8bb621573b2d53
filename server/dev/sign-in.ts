import { runTransaction } from '../src/database/connection.ts';
import type { User } from '../src/models/user.ts';
import { createSession } from '../src/modules/auth/sessions.ts';

/** Creates a session directly in the database, without a sign-in code, and returns its tokens. */
export function signIn(user: User) {
  return runTransaction((transaction) => createSession(user, transaction));
}
