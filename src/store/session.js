import { createStore } from 'zustand';
import { createSessionStorage } from './session-storage';

const SIGNED_OUT_STATE = { token: null, user: null, encryptionKey: null };

/**
 * The signed-in account. `openAccount(session)` loads its data before any screen shows it, and
 * `eraseAccount()` removes that data from the phone.
 */
export function createSessionStore({ adapters, openAccount, eraseAccount }) {
  const storage = createSessionStorage(adapters);

  return createStore((set, get) => ({
    ...SIGNED_OUT_STATE,
    isReady: false,
    wasRevoked: false,
    pendingInvitationToken: null,
    pendingChallenge: null,

    async restore() {
      const [session, pendingInvitationToken, pendingChallenge] = await Promise.all([
        storage.read('session'),
        storage.read('pendingInvitationToken'),
        storage.read('pendingChallenge'),
      ]);
      if (session) await openAccount(session);
      set({ ...session, pendingInvitationToken, pendingChallenge, isReady: true });
    },

    async signIn({ token, user }) {
      // A sign-out may have been interrupted, or an earlier session may have been unreadable.
      await eraseAccount();
      const session = { token, user, encryptionKey: await adapters.crypto.generateKey() };
      await storage.write('session', session);
      await openAccount(session);
      set({ ...session, wasRevoked: false });
      await get().setPendingChallenge(null);
    },

    async signOut({ wasRevoked = false } = {}) {
      set({ ...SIGNED_OUT_STATE, wasRevoked });
      await Promise.all([storage.write('session', null), eraseAccount()]);
    },

    async setUser(user) {
      const { token, encryptionKey } = get();
      // A response can arrive after its account has signed out.
      if (get().user?.id !== user.id) return;
      set({ user });
      await storage.write('session', { token, user, encryptionKey });
    },

    async setPendingInvitation(pendingInvitationToken) {
      set({ pendingInvitationToken });
      await storage.write('pendingInvitationToken', pendingInvitationToken);
    },

    /** `{ challengeId, email }`. It is stored because reading the mail can terminate the app. */
    async setPendingChallenge(pendingChallenge) {
      set({ pendingChallenge });
      await storage.write('pendingChallenge', pendingChallenge);
    },
  }));
}
