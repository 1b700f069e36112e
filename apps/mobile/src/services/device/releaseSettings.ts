/** What app.config.ts validates at build time and embeds as `extra`. Development has none. */
export interface ReleaseSettings {
  apiUrl: string;
  hasAppleSignIn: boolean;
  googleIosClientId?: string;
  googleAndroidClientId?: string;
  sentryDsn?: string;
}
