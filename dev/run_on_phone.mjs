// `npm run ios` and `npm run android`: install a development build and connect it to a running `npm run dev`.
import {spawnSync} from 'node:child_process';
import {createRequire} from 'node:module';
import path from 'node:path';

const {ANDROID_HOME, HOST, METRO_PORT, PORT = '4000'} = process.env;
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const [platform, ...cliArguments] = process.argv.slice(2);

/** Expo forwards only Metro's port from the loopback address of an Android device. */
function forwardServerPort() {
    const adbPath = ANDROID_HOME ? path.join(ANDROID_HOME, 'platform-tools', 'adb') : 'adb';
    const adbArguments = ['reverse', `tcp:${PORT}`, `tcp:${PORT}`];
    if (spawnSync(adbPath, adbArguments, {stdio: 'inherit'}).status !== 0) {
        console.error(`Port ${PORT} of the server is not forwarded.\nRun: adb -s <device> ${adbArguments.join(' ')}`);
    }
}

// `--no-bundler` implies port 8081. With `--port`, Expo reuses the Metro that serves this project there.
const metroArguments = METRO_PORT ? ['--port', METRO_PORT] : ['--no-bundler'];
const expoArguments = [EXPO_CLI_PATH, `run:${platform}`, ...metroArguments, ...cliArguments];

// Expo's default is the computer's LAN address, on which Metro listens only when HOST is set.
const env = {...process.env, REACT_NATIVE_PACKAGER_HOSTNAME: HOST ?? '127.0.0.1', EXPO_NO_TELEMETRY: '1'};

const {status} = spawnSync(process.execPath, expoArguments, {env, stdio: 'inherit'});
if (status === 0 && platform === 'android' && !HOST) {
    forwardServerPort();
}
process.exitCode = status ?? 1;
