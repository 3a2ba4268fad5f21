import type { Response } from 'undici';
import * as z from 'zod';
import { KEY_TYPES, resourceTypesOf, type SyncSettings } from '../../../src/models/imports/sync';
import { clientAssertion, type ClientKey } from './clientKey';
import { jsonOf, pause, send, sourceFailed, type Transport } from './transport';

const files = z.array(z.object({ type: z.string().default(''), url: z.url() })).default([]);

const manifestPage = z.object({
  transactionTime: z.string().max(60),
  requiresAccessToken: z.boolean().default(true),
  output: files,
  deleted: files,
  error: files,
  /** What version 4 of the standard calls `error`. */
  outcome: files,
  link: z.array(z.object({ relation: z.string(), url: z.url() })).default([]),
});

export interface ExportFile {
  role: 'output' | 'deleted' | 'error';
  type: string;
  url: string;
  needsToken: boolean;
}

export interface Manifest {
  /** The source's clock, from which the next pull asks for changes. */
  transactionTime: string;
  files: ExportFile[];
}

const discovery = z.object({
  token_endpoint: z.url(),
  token_endpoint_auth_signing_alg_values_supported: z.array(z.string()).catch([]),
});
const grant = z.object({
  access_token: z.string().regex(/^[!-~]+$/),
  expires_in: z.coerce.number().default(300),
  scope: z.string().optional(),
});

const MAX_FILES = 10_000;
const JSON_ONLY = { accept: 'application/json' };

async function expected<S extends z.ZodType>(
  schema: S,
  response: Response,
  what: string,
): Promise<z.output<S>> {
  const parsed = schema.safeParse(await jsonOf(response));
  if (!parsed.success) throw sourceFailed(`The existing system’s reply is not ${what}`);
  return parsed.data;
}

/** FHIR Bulk Data export, signed in by SMART Backend Services. */
export class BulkClient {
  private readonly base: string;
  private tokenUrl: string | undefined;
  private token: { value: string; expires: number } | undefined;

  constructor(
    private readonly transport: Transport,
    private readonly source: SyncSettings,
    private readonly key: ClientKey,
  ) {
    this.base = source.base_url.replace(/\/+$/, '');
  }

  /** The address at which the source grants tokens. */
  private async discover(): Promise<string> {
    const url = `${this.base}/.well-known/smart-configuration`;
    const reply = await send(this.transport, 'reading its SMART configuration', url, () => ({
      headers: JSON_ONLY,
    }));
    const offer = await expected(discovery, reply, 'a SMART configuration. Check the FHIR address');
    const accepted = KEY_TYPES.filter((type) =>
      offer.token_endpoint_auth_signing_alg_values_supported.includes(type),
    );
    if (accepted.length > 0 && !accepted.includes(this.source.key_type))
      throw sourceFailed(
        `The existing system accepts only ${accepted[0]} keys. Choose that key type under Edit, and register the new key`,
      );
    return offer.token_endpoint;
  }

  /** Gets an access token, and returns the resource types that it does not cover. */
  async signIn(): Promise<string[]> {
    const { transport, source } = this;
    const tokenUrl = (this.tokenUrl ??= await this.discover());
    const types = resourceTypesOf(source);
    const reply = await send(transport, 'signing in', tokenUrl, async () => ({
      method: 'POST',
      headers: JSON_ONLY,
      body: new URLSearchParams({
        grant_type: 'client_credentials',
        scope: source.scope ?? types.map((type) => `system/${type}.rs`).join(' '),
        client_assertion_type: 'urn:ietf:params:oauth:client-assertion-type:jwt-bearer',
        client_assertion: await clientAssertion(this.key, source.client_id, tokenUrl),
      }),
    }));
    const { access_token, expires_in, scope } = await expected(grant, reply, 'an access token');
    this.token = { value: access_token, expires: Date.now() + expires_in * 800 };
    if (!scope || scope.includes('system/*.')) return [];
    return types.filter((type) => !scope.includes(`system/${type}.`));
  }

  private request(
    doing: string,
    url: string,
    headers: Record<string, string>,
    method?: 'DELETE',
  ): Promise<Response> {
    return send(this.transport, doing, url, async (unauthorized) => {
      if (unauthorized || !this.token || Date.now() > this.token.expires) await this.signIn();
      return { method, headers: { ...headers, authorization: `Bearer ${this.token?.value}` } };
    });
  }

  /** Asks for an export, and returns the address at which to follow it. */
  async kickOff(since: string | null): Promise<string> {
    const { group_id } = this.source;
    const query = new URLSearchParams({
      _type: resourceTypesOf(this.source).join(),
      ...(since && { _since: since }),
    });
    const url = `${this.base}/${group_id ? `Group/${encodeURIComponent(group_id)}` : 'Patient'}/$export?${query}`;
    const reply = await this.request('asking for an export', url, {
      accept: 'application/fhir+json',
      prefer: 'respond-async',
    });
    await reply.body?.cancel();
    const location = reply.headers.get('content-location');
    if (reply.status !== 202 || !location)
      throw sourceFailed('The existing system did not start a Bulk Data export');
    return new URL(location, url).href;
  }

  /** Waits for the export, and gathers every page of its manifest. */
  async manifest(statusUrl: string): Promise<Manifest> {
    const found = new Map<string, ExportFile>();
    const visited = new Set<string>();
    for (let [url, round] = [statusUrl, 0]; ;) {
      const reply = await this.request('waiting for the export', url, JSON_ONLY);
      if (reply.status === 202) {
        await reply.body?.cancel();
        await pause(this.transport, reply, round++);
        continue;
      }
      const page = await expected(manifestPage, reply, 'a Bulk Data manifest');
      const lists = { output: page.output, deleted: page.deleted, error: [...page.error, ...page.outcome] };
      for (const role of ['output', 'deleted', 'error'] as const)
        for (const file of lists[role])
          found.set(file.url, { ...file, role, needsToken: page.requiresAccessToken });

      const next = page.link.find(({ relation }) => relation === 'next')?.url;
      if (visited.add(url).has(next ?? '') || visited.size + found.size > MAX_FILES)
        throw sourceFailed('The export’s list of files does not end');
      if (!next) return { transactionTime: page.transactionTime, files: [...found.values()] };
      url = next;
    }
  }

  async download({ url, needsToken }: ExportFile): Promise<AsyncIterable<Uint8Array> | Iterable<Uint8Array>> {
    const [doing, headers] = ['downloading a file', { accept: 'application/fhir+ndjson' }];
    const reply = await (needsToken
      ? this.request(doing, url, headers)
      : send(this.transport, doing, url, () => ({ headers })));
    return reply.body ?? [];
  }

  /** Tells the source that it may delete the export, or stop making it. */
  async release(statusUrl: string): Promise<void> {
    const reply = await this.request('closing the export', statusUrl, JSON_ONLY, 'DELETE');
    await reply.body?.cancel();
  }
}
