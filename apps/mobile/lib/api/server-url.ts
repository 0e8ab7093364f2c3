/** Set when the phone app is built. The default reaches a server on the simulator's own computer. */
export const SERVER_URL: string = new URL(process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost:4280')
  .origin;
