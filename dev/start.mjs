// Starts the API, Metro for phones and the browser preview. When one exits, or on Ctrl-C, all three stop.
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { concurrently } from 'concurrently';

const API_PORT = process.env.PORT ?? '3000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const lanHost = process.env.LAN_HOST ?? findLanAddress();
const lanApiUrl = `http://${lanHost}:${API_PORT}`;
// EXPO_UNSTABLE_HEADLESS stops Expo from downloading its debugger and announcing itself over mDNS.
const expoEnvironment = { EXPO_UNSTABLE_HEADLESS: '1', REACT_NATIVE_PACKAGER_HOSTNAME: lanHost };

console.log(`
  Preview in a browser      http://localhost:${PREVIEW_PORT}
  Metro for a phone build   http://${lanHost}:${METRO_PORT}
  API                       ${lanApiUrl}

  Sign in as shopper@rampa.test or staff@rampa.test. The code appears here and in the preview.
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev --prefix server', env: { PORT: API_PORT, PUBLIC_URL: lanApiUrl } },
    {
      name: 'metro',
      command: `node dev/runExpo.mjs start --dev-client --port ${METRO_PORT}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: lanApiUrl },
    },
    {
      name: 'preview',
      command: `node dev/runExpo.mjs start dev/preview --localhost --port ${PREVIEW_PORT}`,
      env: { EXPO_UNSTABLE_HEADLESS: '1', EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefix: 'name' },
);
result.catch(() => (process.exitCode = 1));
