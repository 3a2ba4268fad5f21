/** Undoes start-up steps, newest first. Node 20 has no AsyncDisposableStack. */
export class Teardown {
  private readonly steps: (() => unknown)[] = [];

  /** Runs a start-up, and undoes the steps it had taken if it fails. */
  static async guard<T>(start: (teardown: Teardown) => Promise<T>): Promise<T> {
    const teardown = new Teardown();
    try {
      return await start(teardown);
    } catch (error) {
      await teardown.run();
      throw error;
    }
  }

  add(step: () => unknown): void {
    this.steps.push(step);
  }

  async run(): Promise<void> {
    const step = this.steps.pop();
    if (!step) return;
    try {
      await step();
    } finally {
      await this.run();
    }
  }
}
