import { useMutation } from "@tanstack/react-query";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { useRequiredContext } from "@/lib/useRequiredContext";
import { useServices } from "@/services/ServicesContext";
import { type AuthManager, type AuthState, createAuthManager } from "./authManager";

const AuthContext = createContext<AuthManager | null>(null);

export function useAuthManager(): AuthManager {
  return useRequiredContext(AuthContext, "AuthProvider");
}

export function useAuthState(): AuthState {
  const { subscribe, getState } = useAuthManager();
  return useSyncExternalStore(subscribe, getState);
}

export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [authManager] = useState(() =>
    createAuthManager({ ...services, getTimeMs: () => Date.now() }),
  );
  // If the device's storage cannot be read at all, the root error boundary offers a retry.
  const { mutate: restoreSession } = useMutation({
    mutationFn: authManager.restoreSession,
    throwOnError: true,
  });

  useEffect(() => restoreSession(), [restoreSession]);

  return <AuthContext value={authManager}>{children}</AuthContext>;
}
