import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

/**
 * The provider signs `nonceDigest` (hex SHA-256) into the ID token, and only the server receives
 * `nonce`, so an intercepted ID token is not sufficient to sign in.
 */
export async function createNonce(): Promise<{ nonce: string; nonceDigest: string }> {
  const nonce = randomUUID();
  return { nonce, nonceDigest: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}
