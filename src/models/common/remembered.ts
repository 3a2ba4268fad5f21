const MAX_REMEMBERED = 2000;

/** Keeps the results of a slow, pure function of plain data. Callers share them, so none may change one. */
export function remembered<Args extends unknown[], Result>(
  work: (...args: Args) => Result,
): (...args: Args) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = JSON.stringify(args);
    if (results.size >= MAX_REMEMBERED) results.clear();
    if (!results.has(key)) results.set(key, work(...args));
    return results.get(key) as Result;
  };
}
