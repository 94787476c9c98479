import { createStore } from 'zustand';
import { createSessionStorage } from './session-storage';

const SIGNED_OUT_STATE = { token: null, user: null, encryptionKey: null, isRestored: false };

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

    async restore() {
      const [session, pendingInvitationToken] = await Promise.all([
        storage.readSession(),
        storage.readPendingInvitation(),
      ]);
      if (session) await openAccount(session);
      set({ ...session, isRestored: Boolean(session), pendingInvitationToken, isReady: true });
    },

    async signIn({ token, user }) {
      // A sign-out may have been interrupted, or an earlier session may have been unreadable.
      await eraseAccount();
      const session = { token, user, encryptionKey: await adapters.crypto.generateKey() };
      await storage.writeSession(session);
      await openAccount(session);
      set({ ...session, wasRevoked: false });
    },

    async signOut({ wasRevoked = false } = {}) {
      set({ ...SIGNED_OUT_STATE, wasRevoked });
      await Promise.all([storage.writeSession(null), eraseAccount()]);
    },

    async setUser(user) {
      const { token, encryptionKey } = get();
      // A response can arrive after its account has signed out.
      if (get().user?.id !== user.id) return;
      set({ user });
      await storage.writeSession({ token, user, encryptionKey });
    },

    async setPendingInvitation(pendingInvitationToken) {
      set({ pendingInvitationToken });
      await storage.writePendingInvitation(pendingInvitationToken);
    },
  }));
}
