/** Passes bytes on, and throws `tooLarge` once there have been more than `maxBytes`. */
export async function* capped(
  source: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  maxBytes: number,
  tooLarge: Error,
): AsyncGenerator<Uint8Array> {
  let received = 0;
  for await (const chunk of source) {
    received += chunk.length;
    if (received > maxBytes) throw tooLarge;
    yield chunk;
  }
}
