/** The port of the development server, for both `npm run dev` and the app. */
export const apiPort = Number(process.env.EXPO_PUBLIC_API_PORT ?? 8080);
