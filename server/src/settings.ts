export interface SignInLimits {
  perContactPerHour: number;
  perContactPerDay: number;
  perClientAddressPerHour: number;
  /** Across all contacts, which bounds the bill for SMS. */
  totalPerDay: number;
}

/** What one process takes on at a time. Beyond these it refuses at once. */
export interface Capacity {
  queuedVoteCount: number;
  /** Queries that wait for a connection of the pool. */
  waitingQueryCount: number;
  socketCount: number;
  /** The combined size of the photo uploads in flight. */
  uploadBytes: number;
  uploadBytesPerUser: number;
  callCountPerPort: number;
  /** Applies where an adapter's own timeout is longer or does not fire. */
  portTimeoutMs: number;
}

export interface Settings {
  /** Signs session tokens and photo addresses, and keys stored hashes. */
  secret: string;
  /** The origin at which users reach the server, without a trailing slash. */
  publicUrl: string;
  /** ISO 3166 codes. A national number that comes without a country is read in the first. */
  smsCountries: string[];
  signInLimits: SignInLimits;
  operatorName: string;
  operatorEmail: string;
  /** Addresses or CIDR ranges whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  databasePoolSize: number;
  databaseQueryTimeoutMs: number;
  capacity: Capacity;
  logLevel: 'debug' | 'info' | 'warn' | 'error' | 'silent';
}

export const defaultSettings = {
  signInLimits: {
    perContactPerHour: 6,
    perContactPerDay: 15,
    perClientAddressPerHour: 100,
    totalPerDay: 50_000,
  },
  trustedProxies: [],
  databasePoolSize: 10,
  databaseQueryTimeoutMs: 60_000,
  capacity: {
    queuedVoteCount: 5000,
    waitingQueryCount: 500,
    socketCount: 10_000,
    uploadBytes: 128 * 1024 * 1024,
    uploadBytesPerUser: 32 * 1024 * 1024,
    callCountPerPort: 1000,
    portTimeoutMs: 60_000,
  },
  logLevel: 'info',
} satisfies Partial<Settings>;
