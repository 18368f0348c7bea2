/** Checks everything about the phone builds that needs neither Xcode nor the Android SDK. */

import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { LOGINS } from '../e2e/support/logins.mjs';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const PLATFORMS = ['ios', 'android'];
const API_URL = 'https://summit.example.org';
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|e2e|__tests__|server)\//;

function runCommand(command, commandArguments, environment) {
  return promisify(execFile)(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    maxBuffer: 64 * 1024 * 1024,
  });
}

function runPackageCommand(commandArguments, environment) {
  return runCommand('npx', ['--no', '--', ...commandArguments], environment);
}

function createReleaseBundle(platform, bundlePath, apiUrl) {
  return runPackageCommand(
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { API_URL: apiUrl },
  );
}

async function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  await createReleaseBundle(platform, bundlePath, API_URL);
  const bundle = await readFile(bundlePath, 'utf8');
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  const modules = sources.map(name => path.relative(PROJECT_DIRECTORY, name));

  assert(modules.includes('src/App.jsx'), 'The source map lacks src/App.jsx.');
  assert(bundle.includes(API_URL), 'The bundle lacks API_URL.');
  assert.deepEqual(
    modules.filter(name => DEVELOPMENT_SOURCE_PATTERN.test(name)),
    [],
    'The bundle contains development code.',
  );
  assert.deepEqual(
    Object.values(LOGINS).filter(email => bundle.includes(email)),
    [],
    'The bundle contains a test login.',
  );

  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = ((await stat(bytecodePath)).size / 1e6).toFixed(1);
  console.log(`${platform}: release bundle, ${megabytes} MB of bytecode`);
}

async function checkCodegen(platform, outputDirectory) {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  await runPackageCommand([
    'react-native',
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const entries = await readdir(codegenDirectory, { recursive: true });
  assert(
    entries.some(name => name.endsWith('.h')),
    'Codegen wrote no header.',
  );
  console.log(`${platform}: codegen`);
}

async function checkAutolinking(platform) {
  const runAutolinking = (...options) =>
    runPackageCommand([
      'expo-modules-autolinking',
      ...options,
      `--platform=${platform}`,
    ]);
  await runAutolinking('verify');
  const { stdout } = await runAutolinking('react-native-config', '--json');
  const { dependencies } = JSON.parse(stdout);
  const scanner = dependencies['react-native-vision-camera-barcode-scanner'];
  assert.equal(
    Boolean(scanner?.platforms[platform]),
    platform === 'android',
    'The barcode scanner must be linked on Android only.',
  );
  const libraryCount = Object.keys(dependencies).length;
  console.log(`${platform}: autolinking, ${libraryCount} libraries`);
}

async function checkHttpIsRefused(outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'http.js');
  await assert.rejects(
    createReleaseBundle('ios', bundlePath, 'http://summit.example.org'),
    ({ stdout, stderr }) => /requires an https API_URL/.test(stdout + stderr),
  );
  console.log('A release bundle with an http API_URL is refused');
}

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'check-native-'));
try {
  for (const platform of PLATFORMS) {
    await checkAutolinking(platform);
    await checkCodegen(platform, temporaryDirectory);
    await checkBundle(platform, temporaryDirectory);
  }
  await checkHttpIsRefused(temporaryDirectory);
} finally {
  await rm(temporaryDirectory, { recursive: true });
}
