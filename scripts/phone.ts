import { spawn } from 'node:child_process';
import { dependencies } from '../mobile/package.json';
import { lanAddress, originOf } from '../server/src/platform/addresses';

const port = process.env.PORT || '4000';
const [sdk] = dependencies.expo.split('.');
const address = lanAddress();
const apiUrl = process.env.EXPO_PUBLIC_API_URL || (address && originOf(address, port));

if (!apiUrl) {
  console.error(
    "This machine has no network address that a phone could reach. Join the phone's Wi-Fi, or set EXPO_PUBLIC_API_URL.",
  );
  process.exit(1);
}

console.log(`The app will use the server at ${apiUrl} (set EXPO_PUBLIC_API_URL to use another).

  1. A phone cannot reach 127.0.0.1, so in another terminal start the server on every address:
       HOST=0.0.0.0 ${process.env.PORT ? `PORT=${port} ` : ''}npm start
  2. With the phone on the same network, check that its browser opens ${apiUrl}/health
  3. Scan the code below with Expo Go (Android) or the camera (iPhone).

Each Expo Go holds one SDK, and the store's may not be this app's, which is SDK ${sdk}.
  Android: https://expo.dev/go?sdkVersion=${sdk}&platform=android&device=true
  iPhone:  https://sign.expo.dev, then sign in to one Expo account in Expo Go and with "npx expo login".
Expo Go has no background task, so it fetches no notice while it is closed.
`);

const expo = spawn('npm', ['start', '--', '--go', ...process.argv.slice(2)], {
  cwd: 'mobile',
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
});
expo.on('exit', (code) => process.exit(code ?? 0));
