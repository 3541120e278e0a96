// Every step of a release build that needs neither Xcode nor the Android SDK.
import { execFile } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { faultsOf } from './phone-rules.js';

const PLATFORMS = ['ios', 'android'];
const OUTPUT = resolve('.cache/phone-release');
const HERMES_FOLDER = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_FOLDER[process.platform]}/hermesc`;

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const megabytes = path => `${(statSync(path).size / 1e6).toFixed(1)} MB`;

const run = (command, args) =>
  promisify(execFile)(command, args, { maxBuffer: Infinity });
const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

function fail(fault) {
  console.error(fault);
  process.exitCode = 1;
}

function hasNativeCode(name) {
  return readdirSync(`node_modules/${name}`).some(file =>
    file.endsWith('.podspec'),
  );
}

async function checkAutolinking(libraries) {
  const { dependencies } = JSON.parse((await reactNative('config')).stdout);
  for (const platform of PLATFORMS) {
    libraries
      .filter(name => !dependencies[name]?.platforms[platform])
      .forEach(name => fail(`${name} is not linked on ${platform}.`));
  }
  console.log(`Autolinking: ${libraries.length} native libraries`);
}

async function checkCodegen(libraries) {
  const folder = `${OUTPUT}/codegen`;
  await reactNative('codegen', '--platform', 'all', '--outputPath', folder);
  const written = existsSync(folder)
    ? readdirSync(folder, { recursive: true })
    : [];
  const specs = libraries
    .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
    .filter(spec => spec && !spec.includesGeneratedCode)
    .map(spec => spec.name);
  specs
    .filter(spec => !written.some(path => path.includes(spec)))
    .forEach(spec => fail(`Codegen wrote nothing for ${spec}.`));
  console.log(`Codegen: ${specs.length} specs`);
}

async function bundle(platform) {
  const path = `${OUTPUT}/${platform}.js`;
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds, where Hermes does the shrinking.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
    `--assets-dest=${OUTPUT}/${platform}-assets`,
  );
  return path;
}

async function checkModules(bundlePath) {
  const { sources, sourcesContent } = readJson(`${bundlePath}.map`);
  for (const [index, source] of sources.entries()) {
    const faults = await faultsOf(relative('.', source), sourcesContent[index]);
    faults.forEach(fail);
  }
}

async function compile(platform, bundlePath) {
  const bytecode = `${OUTPUT}/${platform}.hbc`;
  await run(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    bundlePath,
  ]);
  console.log(`${platform}: ${megabytes(bytecode)} of Hermes bytecode`);
}

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });

const libraries = Object.keys(readJson('package.json').devDependencies)
  .filter(name => name !== 'react-native')
  .filter(hasNativeCode);
await checkAutolinking(libraries);
await checkCodegen(libraries);

const compiling = [];
for (const platform of PLATFORMS) {
  const bundlePath = await bundle(platform);
  compiling.push(compile(platform, bundlePath));
  await checkModules(bundlePath);
}
await Promise.all(compiling);
