/** The server's address, with no trailing slash. It is fixed when the app is bundled. */
export const serverOrigin: string = (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000').replace(/\/+$/, '');
