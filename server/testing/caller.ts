import { io, type Socket } from 'socket.io-client';
import { addressOf, type Endpoint, type InputOf, type ReplyOf } from '../../src/interfaces/contract/endpoint';
import type { ErrorBody } from '../../src/models/common/errors';

export interface Attempt<E extends Endpoint> {
  status: number;
  headers: Headers;
  /** The reply, the error, or the text of a download. */
  body: ReplyOf<E> & ErrorBody;
}

interface Input {
  params?: object;
  query?: object;
  body?: unknown;
  file?: BodyInit;
  headers?: Record<string, string>;
}

type Extras = Pick<Input, 'file' | 'headers'>;

/** Calls the API over HTTP, and checks every reply against the contract. */
export interface Caller {
  readonly token: string | undefined;
  /** Returns the reply, or throws if the call is refused. */
  call<E extends Endpoint>(endpoint: E, input?: InputOf<E> & Extras): Promise<ReplyOf<E>>;
  /** Returns the status and body, whatever they are. */
  attempt<E extends Endpoint>(endpoint: E, input?: Input): Promise<Attempt<E>>;
  connect(): Promise<Socket>;
}

function undeclaredFields(sent: unknown, declared: unknown, path: string): string[] {
  if (!sent || !declared || typeof sent !== 'object' || typeof declared !== 'object') return [];
  return Object.entries(sent).flatMap(([key, value]) =>
    key in declared
      ? undeclaredFields(value, Reflect.get(declared, key), `${path}.${key}`)
      : [`${path}.${key}`],
  );
}

export function checkReply({ reply, path }: Endpoint, body: unknown): void {
  const parsed = reply?.safeParse(body);
  if (parsed?.error) throw new Error(`The reply of ${path} breaks the contract: ${parsed.error.message}`);
  const [extra] = undeclaredFields(body, parsed?.data, 'reply');
  if (extra) throw new Error(`The reply of ${path} has a field that the contract lacks: ${extra}`);
}

export function callerFor(url: string, token?: string): Caller {
  const attempt: Caller['attempt'] = async (endpoint, input = {}) => {
    const isJson = input.body !== undefined;
    const response = await fetch(url + addressOf(endpoint, input), {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...(input.file && { 'content-type': 'application/octet-stream' }),
        ...input.headers,
      },
      body: isJson ? JSON.stringify(input.body) : input.file,
    });
    const isFile = response.ok && !endpoint.reply;
    const body: unknown = isFile ? await response.text() : await response.json();
    if (response.ok) checkReply(endpoint, body);
    return { status: response.status, headers: response.headers, body: body as never };
  };

  return {
    token,
    attempt,
    async call(endpoint, input) {
      const { status, body } = await attempt(endpoint, input as Input);
      if (status >= 400)
        throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
      return body;
    },
    connect() {
      const socket = io(url, {
        auth: { token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      });
      return new Promise((resolve, reject) =>
        socket.on('connect', () => resolve(socket)).on('connect_error', reject),
      );
    },
  };
}
