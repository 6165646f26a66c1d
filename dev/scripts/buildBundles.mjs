// Builds the Android and iOS release bundles as Gradle and Xcode do, then checks
// their size and content. Needs neither native SDK nor a network.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 4_750_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test)\//;
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);

const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const runCommand = (command, commandArguments) =>
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, EXPO_OFFLINE: '1'},
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const buildBundle = platform => {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const scriptPath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = `${scriptPath}.hbc`;
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});

  runCommand(process.execPath, [
    require.resolve('expo/bin/cli'),
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(
    require.resolve(
      `hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`,
    ),
    ['-O', '-w', '-emit-binary', '-output-source-map'].concat(
      `-out=${bytecodePath}`,
      scriptPath,
    ),
  );

  return {
    script: fs.readFileSync(scriptPath, 'utf8'),
    modulePaths: readJson(sourceMapPath).sources,
    bytecodeBytes: fs.statSync(bytecodePath).size,
  };
};

const readDemoCredentials = () =>
  readJson(path.join(ROOT_DIRECTORY, 'dev/demo/logins.json'))
    .flatMap(login => [login.email, login.linkCode])
    .filter(Boolean);

const findViolations = ({script, modulePaths, bytecodeBytes}) => [
  ...(bytecodeBytes > MAX_BYTECODE_BYTES
    ? [`exceeds the limit of ${formatMegabytes(MAX_BYTECODE_BYTES)}`]
    : []),
  ...modulePaths
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `contains the development module ${modulePath}`),
  ...readDemoCredentials()
    .filter(credential => script.includes(credential))
    .map(credential => `contains the demo credential ${credential}`),
];

for (const platform of PLATFORMS) {
  const bundle = buildBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(bundle.bytecodeBytes)} of Hermes bytecode`,
  );
  for (const violation of findViolations(bundle)) {
    console.error(`The ${platform} bundle ${violation}.`);
    process.exitCode = 1;
  }
}
