/** Resolves on Ctrl-C or a service manager's stop. Later signals are ignored while the server drains. */
export function untilSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
