import { QueryClient } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useServices } from "@/services/ServicesContext";
import { createPersistOptions, PERSISTED_KEY_PREFIX } from "./queryPersistence";

function createQueryClient(): QueryClient {
  // Requests always run and fail visibly; the default mode would pause them while offline.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
  // Garbage collection of an unused query would also remove it from storage.
  queryClient.setQueryDefaults([PERSISTED_KEY_PREFIX], { gcTime: Number.POSITIVE_INFINITY });
  return queryClient;
}

/** Renders `children` at once. Only queries wait until the stored cache is restored. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { keyValueStorage } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(keyValueStorage));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
