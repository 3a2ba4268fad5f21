import * as crypto from 'node:crypto';
import type { KeyGeneration } from './keyFile';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/**
 * The installation's keys. The newest generation makes every result, and each result starts with
 * its generation's id, so older ones keep opening and verifying after a rotation.
 */
export class Keyring {
  private generations: KeyGeneration[];
  private readonly derived = new Map<string, Buffer>();
  private readonly signingKeys = new Map<string, crypto.KeyObject>();

  constructor(private readonly load: () => KeyGeneration[]) {
    this.generations = load();
  }

  get currentId(): string {
    return this.generations.at(-1)?.id ?? '';
  }

  has(id: string): boolean {
    return this.find(id) !== undefined;
  }

  /** When a newer generation took over from this one; Infinity while it is the newest. */
  retiredAt(id: string): number {
    const successor =
      this.has(id) && this.generations[this.generations.findIndex((known) => known.id === id) + 1];
    return successor ? Date.parse(successor.created_at) : Infinity;
  }

  reload(): void {
    this.generations = this.load();
  }

  /** 32 bytes for one purpose. */
  secret(purpose: string, id = this.currentId): Buffer {
    const name = `${id}.${purpose}`;
    let key = this.derived.get(name);
    if (!key) {
      key = Buffer.from(
        crypto.hkdfSync('sha256', Buffer.from(this.generation(id).secret, 'base64'), '', purpose, 32),
      );
      this.derived.set(name, key);
    }
    return key;
  }

  /** AES-256-GCM. */
  encrypt(text: string, purpose = 'encryption'): string {
    const iv = crypto.randomBytes(IV_BYTES);
    const cipher = crypto.createCipheriv('aes-256-gcm', this.secret(purpose), iv);
    const body = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
    return this.label(Buffer.concat([iv, cipher.getAuthTag(), body]));
  }

  decrypt(sealed: string, purpose = 'encryption'): string {
    const { id, bytes } = unlabel(sealed);
    const decipher = crypto.createDecipheriv(
      'aes-256-gcm',
      this.secret(purpose, id),
      bytes.subarray(0, IV_BYTES),
    );
    decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES)),
      decipher.final(),
    ]).toString();
  }

  /** ECDSA P-256 with SHA-256, DER-encoded. */
  sign(text: string): string {
    return this.label(crypto.sign('sha256', Buffer.from(text), this.signingKey(this.currentId)));
  }

  verify(text: string, signature: string): boolean {
    const { id, bytes } = unlabel(signature);
    return this.has(id) && crypto.verify('sha256', Buffer.from(text), this.signingKey(id), bytes);
  }

  /** PEM by generation id, for verifying signatures elsewhere. */
  publicKeys(): Record<string, string> {
    const pem = (id: string): string =>
      crypto.createPublicKey(this.signingKey(id)).export({ type: 'spki', format: 'pem' }).toString();
    return Object.fromEntries(this.generations.map(({ id }) => [id, pem(id)]));
  }

  /** HMAC-SHA-256. It changes with each rotation, so check it with `verifyMac` and never look it up. */
  mac(purpose: string, text: string): string {
    return this.label(this.hmac(purpose, text, this.currentId));
  }

  verifyMac(purpose: string, text: string, mac: string): boolean {
    const { id, bytes } = unlabel(mac);
    return this.has(id) && bytes.length === 32 && crypto.timingSafeEqual(bytes, this.hmac(purpose, text, id));
  }

  private hmac(purpose: string, text: string, id: string): Buffer {
    return crypto
      .createHmac('sha256', this.secret(`mac ${purpose}`, id))
      .update(text)
      .digest();
  }

  private label(bytes: Buffer): string {
    return `${this.currentId}.${bytes.toString('base64url')}`;
  }

  private find(id: string): KeyGeneration | undefined {
    // Another process may have seen a rotation first.
    if (!this.generations.some((known) => known.id === id)) this.reload();
    return this.generations.find((known) => known.id === id);
  }

  private generation(id: string): KeyGeneration {
    const generation = this.find(id);
    if (!generation) throw new Error('The key file lacks the key that this record was written with');
    return generation;
  }

  private signingKey(id: string): crypto.KeyObject {
    const key = this.signingKeys.get(id) ?? crypto.createPrivateKey(this.generation(id).signing_key);
    this.signingKeys.set(id, key);
    return key;
  }
}

function unlabel(labelled: string): { id: string; bytes: Buffer } {
  const [id = '', body = ''] = labelled.split('.');
  return { id, bytes: Buffer.from(body, 'base64url') };
}
