/** Returns the OAuth redirect URI. Google refuses a custom scheme that is followed by `//`. */
export function buildOAuthRedirectUri(scheme: string): string {
  return `${scheme}:/oauthredirect`;
}

export function isOAuthRedirect(url: string): boolean {
  return /^[\w.]+:\/+oauthredirect\b/.test(url);
}
