/** A subscription that the store sells. */
export interface BillingOffer {
  id: string;
  period: "year" | "month";
  /** The price as the store formats it for the user's region. */
  displayPrice: string;
}

/** The store's proof of a subscription. The server verifies `receipt` and decides the tier. */
export interface StorePurchase {
  receipt: string;
}

/** The store's billing. Each method rejects if the store fails or refuses. */
export interface Billing {
  getOffers(): Promise<BillingOffer[]>;
  /** Resolves to null if the user cancels. */
  purchase(offerId: string): Promise<StorePurchase | null>;
  /** Asks the store for an earlier purchase, which may prompt. Resolves to null if there is none. */
  restore(): Promise<StorePurchase | null>;
  /** Returns the latest purchase known on this device, without a prompt. */
  getEntitlement(): Promise<StorePurchase | null>;
}

export interface IdentityProvider {
  /** The `provider` of `POST /auth/social`. */
  id: string;
  buttonLabel: string;
  icon: "apple" | "google" | "account-outline";
  /** Runs the provider's sign-in flow. Resolves to null if the user cancels. */
  requestIdToken(): Promise<{ idToken: string; nonce: string } | null>;
}

/** Encrypted storage for the serialized session. */
export interface TokenStorage {
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
  removeValue(): Promise<void>;
}

/** The part of AsyncStorage's interface that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareCsv(fileName: string, text: string): Promise<void>;
  sharePng(fileName: string, uri: string): Promise<void>;
}

export interface PhotoLibrary {
  /** Asks for permission if necessary, then saves the image at `uri`. */
  saveImage(uri: string): Promise<"saved" | "permissionDenied">;
}

export interface NetworkMonitor {
  /** Calls `listener` when connectivity changes. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Everything that differs between a release build, development and tests. */
export interface Services {
  apiUrl: string;
  billing: Billing;
  identityProviders: IdentityProvider[];
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  fileService: FileService;
  photoLibrary: PhotoLibrary;
  networkMonitor: NetworkMonitor;
  crashReporter: CrashReporter;
  /** Returns a random UUID. */
  generateId(): string;
}
