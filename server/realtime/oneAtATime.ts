/** Runs `work` now, or once more after the run in progress, however many calls arrive meanwhile. `work` must not throw. */
export function oneAtATime(work: () => Promise<void>): () => void {
  let running = false;
  let wanted = false;

  async function run(): Promise<void> {
    running = true;
    while (wanted) {
      wanted = false;
      await work();
    }
    running = false;
  }

  return () => {
    wanted = true;
    if (!running) void run();
  };
}
