import { hash } from 'node:crypto';
import type { Signer } from '../../http/createSigner';

/** `accounts.contact_key`, from the hexadecimal SHA-256 of a canonical address. */
export function computeContactKeyFromHash(signer: Signer, contactHash: string): string {
  return signer.computeKey('contact', contactHash);
}

export function computeContactKey(signer: Signer, address: string): string {
  return computeContactKeyFromHash(signer, hash('sha256', address));
}
