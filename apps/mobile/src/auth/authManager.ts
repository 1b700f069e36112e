import { z } from "zod";
import { deleteAccount, revokeSession } from "@/api/authApi";
import type { Session } from "@/api/schema.generated";
import { parseJson } from "@/lib/parseJson";
import type { Services } from "@/services/types";
import {
  prepareStorageForSignIn,
  removeSyncedData,
  removeUserData,
} from "@/store/persistence/userStorage";
import { type Account, type AccountDependencies, openAccount } from "@/sync/account";

type SignOutReason = "noSession" | "sessionExpired" | "accountDeleted";

export type AuthState =
  | { status: "loading" }
  | { status: "signedOut"; reason: SignOutReason }
  | { status: "signedIn"; account: Account };

export interface AuthManager {
  getState(): AuthState;
  subscribe(listener: () => void): () => void;
  /** Opens the stored session, if there is one. It needs no connection. */
  restoreSession(): Promise<void>;
  signIn(session: Session): Promise<void>;
  /** Revokes the token and removes the synced records. Unsynced records stay on the device. */
  signOut(account: Account): Promise<void>;
  /** Deletes the account on the server, then on the device. Rejects if the server does not. */
  deleteAccount(account: Account): Promise<void>;
}

const sessionSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.string(), email: z.string().nullable() }),
});

export function createAuthManager(
  dependencies: AccountDependencies & Pick<Services, "tokenStorage">,
): AuthManager {
  const { tokenStorage, keyValueStorage, crashReporter } = dependencies;
  const listeners = new Set<() => void>();
  let state: AuthState = { status: "loading" };
  let lastTransition = Promise.resolve();
  /** A closed account whose last storage write failed. The next sign-in repeats that write. */
  let unsavedAccount: Account | null = null;

  function setState(nextState: AuthState): void {
    state = nextState;
    for (const listener of listeners) listener();
  }

  /** Runs transitions in sequence, so that a sign-in never reads storage which a sign-out is clearing. */
  function enqueueTransition(transition: () => Promise<void>): Promise<void> {
    const result = lastTransition.then(transition);
    lastTransition = result.catch(crashReporter.reportError);
    return result;
  }

  async function openSession(session: Session): Promise<void> {
    const account: Account = await openAccount(dependencies, session, () => {
      enqueueTransition(() => closeSession(account, "sessionExpired"));
    });
    setState({ status: "signedIn", account });
  }

  async function closeSession(account: Account, reason: SignOutReason): Promise<void> {
    // A late 401 for an earlier sign-in must not end the current one.
    if (state.status !== "signedIn" || state.account !== account) return;
    setState({ status: "signedOut", reason });
    await account.persistor.stopPersisting();
    if (account.store.getState().syncStatus.hasStorageFailed) unsavedAccount = account;
    // A failure must not prevent the caller from revoking the token and removing the records.
    await tokenStorage.removeValue().catch(crashReporter.reportError);
  }

  function isUserSignedIn(userId: string): boolean {
    return state.status === "signedIn" && state.account.user.id === userId;
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    restoreSession: () =>
      enqueueTransition(async () => {
        // A session that cannot be decrypted or parsed is replaced by signing in again.
        const text = await tokenStorage.readValue().catch(() => null);
        const session = sessionSchema.safeParse(parseJson(text)).data;
        if (session) await openSession(session);
        else setState({ status: "signedOut", reason: "noSession" });
      }),

    signIn: (session) =>
      enqueueTransition(async () => {
        if (state.status === "signedIn") return;
        await unsavedAccount?.persistor.flushChanges();
        await prepareStorageForSignIn(keyValueStorage, session.user.id);
        unsavedAccount = null;
        await tokenStorage.writeValue(JSON.stringify(session));
        await openSession(session);
      }),

    signOut: (account) =>
      enqueueTransition(async () => {
        await closeSession(account, "noSession");
        // Offline, revocation fails. The token then exists nowhere, and expires on the server.
        revokeSession(account.api).catch(() => undefined);
        // During the sync that precedes a sign-out, a 401 and a new sign-in can replace `account`.
        if (isUserSignedIn(account.user.id)) return;
        await removeSyncedData(keyValueStorage, account.user.id);
      }),

    async deleteAccount(account) {
      await deleteAccount(account.api);
      await enqueueTransition(async () => {
        await closeSession(account, "accountDeleted");
        // The 401 of a concurrent request can arrive first, and close the session as expired.
        if (state.status === "signedOut") setState({ ...state, reason: "accountDeleted" });
        if (unsavedAccount === account) unsavedAccount = null;
        await removeUserData(keyValueStorage, account.user.id);
      });
    },
  };
}
