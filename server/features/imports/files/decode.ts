import { Unreadable } from '../records/record';

export const NOT_UTF8 =
  'The text is not in the UTF-8 encoding. Save it as UTF-8 (in Excel, “CSV UTF-8”) and import it again';

/** Turns bytes into text, a piece at a time while `more` is true. A byte-order mark is dropped. */
export function textDecoder(): (bytes?: Uint8Array, more?: boolean) => string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (bytes, more = false) => {
    try {
      return decoder.decode(bytes, { stream: more });
    } catch {
      throw new Unreadable(NOT_UTF8);
    }
  };
}

/** For text that arrives in one piece. */
export const decodeText: (bytes: Uint8Array) => string = textDecoder();
