/** Where Capacitor serves the app from on iOS and on Android. */
export const NATIVE_ORIGINS = ['capacitor://localhost', 'https://localhost'];
