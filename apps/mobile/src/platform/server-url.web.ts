/** The web app is served by the server that it talks to, except under hot reload. */
export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;
