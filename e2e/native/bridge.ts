import { Rejection, type NativePlugin } from './nativeSide';
import type { PluginHeader } from './pluginSources';

export interface Call {
  callbackId: string;
  pluginId: string;
  methodName: string;
  options: Record<string, unknown>;
}

/** The native end of Capacitor's bridge: it routes calls to plugins, and their events to listeners. */
export class Bridge {
  readonly calls: Call[] = [];
  /** Calls that a phone would not have served, or that broke a rule of this app. */
  readonly faults: string[] = [];
  private listeners: Call[] = [];

  constructor(
    readonly headers: PluginHeader[],
    private readonly plugins: Record<string, NativePlugin>,
    private readonly reply: (result: object) => Promise<void>,
  ) {}

  /** The options of each call so far to `Plugin.method`. */
  callsTo(name: string): Record<string, unknown>[] {
    return this.calls
      .filter((call) => `${call.pluginId}.${call.methodName}` === name)
      .map(({ options }) => options);
  }

  forgetListeners(): void {
    this.listeners = [];
  }

  async emit(plugin: string, event: string, data: object = {}): Promise<void> {
    for (const listener of this.listeners)
      if (listener.pluginId === plugin && listener.options.eventName === event)
        await this.reply({ ...listener, success: true, save: true, data });
  }

  async receive(call: Call): Promise<void> {
    // Capacitor's script also posts uncaught errors, and on iOS the console, for the device's log.
    if (!call.pluginId || call.pluginId === 'Console') return;
    this.calls.push(call);
    if (call.methodName === 'addListener') return void this.listeners.push(call);
    if (call.methodName === 'removeListener')
      return void (this.listeners = this.listeners.filter(
        ({ callbackId }) => callbackId !== call.options.callbackId,
      ));
    await this.reply({ ...call, save: false, ...this.answer(call) });
  }

  private answer({ pluginId, methodName, options }: Call): object {
    try {
      const declared = this.headers.find(({ name }) => name === pluginId)?.methods;
      const method = this.plugins[pluginId]?.[methodName];
      if (!method || !declared?.some(({ name }) => name === methodName)) throw new Error('not implemented');
      return { success: true, data: method(options) };
    } catch (error) {
      const { message, code = 'UNIMPLEMENTED' } = error as Rejection;
      if (!(error instanceof Rejection)) this.faults.push(`${pluginId}.${methodName}: ${message}`);
      return { success: false, error: { message, code: error instanceof Rejection ? error.code : code } };
    }
  }
}
