import { isOAuthRedirect } from "@/services/oauthRedirect";

/**
 * Android delivers the OAuth redirect to the router as well as to expo-auth-session. It is not a
 * route, so a running app keeps its screen (null) and a cold start opens the first screen.
 */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (!isOAuthRedirect(link.path)) return link.path;
  return link.initial ? "/" : null;
}
