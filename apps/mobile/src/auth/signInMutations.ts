import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { createApiClient } from "@/api/apiClient";
import { requestSignInCode, verifyIdToken, verifySignInCode } from "@/api/authApi";
import type { CodeRequest, VerifyRequest } from "@/api/schema.generated";
import { useServices } from "@/services/ServicesContext";
import type { IdentityProvider } from "@/services/types";
import { useAuthManager } from "./AuthProvider";

export function useCodeRequest(): UseMutationResult<void, Error, CodeRequest> {
  const { apiUrl } = useServices();
  return useMutation({ mutationFn: (body) => requestSignInCode(createApiClient(apiUrl), body) });
}

export function useCodeSignIn(): UseMutationResult<void, Error, VerifyRequest> {
  const { apiUrl } = useServices();
  const { signIn } = useAuthManager();
  return useMutation({
    mutationFn: async (body) => signIn(await verifySignInCode(createApiClient(apiUrl), body)),
  });
}

export function useProviderSignIn(): UseMutationResult<void, Error, IdentityProvider> {
  const { apiUrl } = useServices();
  const { signIn } = useAuthManager();
  return useMutation({
    async mutationFn(provider) {
      const credential = await provider.requestIdToken();
      if (!credential) return;
      await signIn(
        await verifyIdToken(createApiClient(apiUrl), { provider: provider.id, ...credential }),
      );
    },
  });
}
