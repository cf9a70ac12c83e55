export interface Cryptography {
  /** Bytes from a cryptographically secure source. */
  getRandomBytes(byteCount: number): Uint8Array;
  /** The SHA-256 digest of the UTF-8 encoding of `text`, in hexadecimal. */
  hashSha256(text: string): Promise<string>;
}
