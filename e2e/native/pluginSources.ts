import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export type Platform = 'ios' | 'android';

/** What the native side tells the web view about a plugin. */
export interface PluginHeader {
  name: string;
  methods: { name: string; rtype?: 'promise' }[];
}

const DECLARATIONS = {
  android: {
    files: /\.(java|kt)$/,
    name: /@CapacitorPlugin\(\s*name = "(\w+)"/,
    methods: /@PluginMethod[^{]*?(?:void|fun) (\w+)\(/g,
  },
  ios: {
    files: /\.(swift|m)$/,
    name: /(?:jsName = |^CAP_PLUGIN\(\w+, )"(\w+)"/m,
    methods: /(?:CAPPluginMethod\(name: "|CAP_PLUGIN_METHOD\(|\.init\(#selector\()(\w+)/g,
  },
};

const INHERITED = ['removeAllListeners', 'checkPermissions', 'requestPermissions'];

/** Reads a plugin's name and methods from its own Java, Kotlin or Swift, so the stand-in cannot invent any. */
export function headerOf(packageName: string, platform: Platform): PluginHeader {
  const { files, name, methods } = DECLARATIONS[platform];
  const folder = join('node_modules', packageName, platform);
  const source = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => files.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8'))
    .find((text) => name.test(text));
  if (!source) throw new Error(`${packageName} declares no plugin for ${platform}`);
  const declared = [...source.matchAll(methods)].map((match) => match[1] as string);
  return header(name.exec(source)?.[1] as string, declared);
}

export function header(name: string, methods: string[]): PluginHeader {
  const promised = [...methods, ...INHERITED].map((method) => ({ name: method, rtype: 'promise' as const }));
  return { name, methods: [{ name: 'addListener' }, { name: 'removeListener' }, ...promised] };
}

const BRIDGE_SCRIPTS = {
  android: 'node_modules/@capacitor/android/capacitor/src/main/assets/native-bridge.js',
  ios: 'node_modules/@capacitor/ios/Capacitor/Capacitor/assets/native-bridge.js',
};

const CHANNELS = {
  android: 'window.androidBridge = { postMessage: (call) => toNative(JSON.parse(call)) };',
  ios: 'window.webkit = { messageHandlers: { bridge: { postMessage: (call) => toNative(call) } } };',
};

/** The script that a phone runs before the app's own: Capacitor's real bridge, posting to `toNative`. */
export function bridgeScript(platform: Platform, headers: PluginHeader[]): string {
  const plugins = Object.fromEntries(headers.map(({ name }) => [name, {}]));
  return `if (window === top) {
    ${CHANNELS[platform]}
    window.Capacitor = ${JSON.stringify({ isLoggingEnabled: false, Plugins: plugins, PluginHeaders: headers })};
    ${readFileSync(BRIDGE_SCRIPTS[platform], 'utf8')}
  }`;
}
