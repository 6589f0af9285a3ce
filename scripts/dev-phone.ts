/** Serves the phone entry to a development build, pointed at the server that `npm run dev` runs on this machine. */
import { networkInterfaces } from 'node:os';
import { runExpo } from './expo-cli';

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
const serverUrl =
  process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${lanAddress ?? 'localhost'}:${process.env.PORT ?? 3000}`;

console.log(`The phone app will use the server at ${serverUrl}; keep \`npm run dev\` running.`);
runExpo('app', ['start', '--dev-client'], { EXPO_PUBLIC_SERVER_URL: serverUrl });
