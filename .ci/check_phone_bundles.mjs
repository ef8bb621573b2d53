// Exports the iOS and Android bundles and checks their size and their sources.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';

const MAX_BUNDLE_BYTES = 8_000_000;
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|server\/(?!src\/contract\/)\w+|node_modules\/react-native-web)\//;

// The Hermes compiler has no Linux build for Arm.
const bytecodeOptions = process.arch === 'x64' ? [] : ['--no-bytecode'];
const exportOptions = ['--platform', 'ios', '--platform', 'android', '--source-maps', ...bytecodeOptions];
execFileSync('npx', ['expo', 'export', ...exportOptions], {stdio: ['ignore', 'ignore', 'inherit']});

const {fileMetadata} = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
for (const platform of ['ios', 'android']) {
    const bundlePath = `dist/${fileMetadata[platform].bundle}`;
    const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const byteCount = statSync(bundlePath).size;

    assert.ok(sources.some((source) => /^\/?app\/platform\//.test(source)), `${platform}: no app/platform/ source`);
    assert.deepEqual(sources.filter((source) => FORBIDDEN_SOURCE.test(source)), []);
    assert.ok(byteCount <= MAX_BUNDLE_BYTES, `${platform}: ${byteCount} bytes exceeds ${MAX_BUNDLE_BYTES}`);
    console.log(`${platform}: ${byteCount} bytes, ${sources.length} sources, none from dev/`);
}
