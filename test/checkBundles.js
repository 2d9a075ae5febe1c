// Exports both phone bundles, prints their sizes, and fails on tooling code or an exceeded limit.
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoCli } from './support/expoCli.js';
import { OPTIONAL_SETTINGS } from './support/phoneSettings.js';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 8_500_000;
const MAX_ASSET_BYTES = 3_000_000;
const LISTED_PACKAGE_COUNT = 12;
const TOOLING_PATH_PATTERN = /^\/(dev|test|bench)\//;
const PACKAGE_PATH_PATTERN = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;

// The hermes-compiler package has a Linux binary only for x64.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;
const readJson = async (filePath) => JSON.parse(await readFile(filePath, 'utf8'));

function exportBundles(outputDirectory, cacheDirectory) {
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  for (const platform of PLATFORMS) args.push('--platform', platform);
  if (!hasHermesCompiler) args.push('--no-bytecode');
  // Metro caches inlined settings under TMPDIR. A real build must not reuse these dummy values.
  return runExpoCli(args, { ...OPTIONAL_SETTINGS, TMPDIR: cacheDirectory });
}

async function readBundle(outputDirectory, platform) {
  const getFileSize = async (filePath) => (await stat(path.join(outputDirectory, filePath))).size;
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  const assetSizes = await Promise.all(assets.map((asset) => getFileSize(asset.path)));
  return {
    codeBytes: await getFileSize(bundle),
    assetBytes: assetSizes.reduce((total, size) => total + size, 0),
    sourceMap: await readJson(path.join(outputDirectory, `${bundle}.map`)),
  };
}

function listPackageSizes({ sources, sourcesContent }) {
  const bytesByPackage = new Map();
  sources.forEach((source, index) => {
    const packagePath = source.match(PACKAGE_PATH_PATTERN)?.[1] ?? 'app code';
    const byteCount = Buffer.byteLength(sourcesContent[index] ?? '');
    bytesByPackage.set(packagePath, (bytesByPackage.get(packagePath) ?? 0) + byteCount);
  });
  return [...bytesByPackage].sort((a, b) => b[1] - a[1]);
}

function printSizes(platform, { codeBytes, assetBytes, sourceMap }) {
  const codeFormat = hasHermesCompiler ? 'bytecode' : 'JavaScript (bytecode limit not checked)';
  console.log(
    `${platform}: ${formatMegabytes(codeBytes)} of ${codeFormat}, ${formatMegabytes(assetBytes)} of assets`,
  );
  const packageSizes = listPackageSizes(sourceMap);
  const packageNames = packageSizes.map(([packagePath]) =>
    packagePath.split('node_modules/').at(-1),
  );
  const duplicateNames = packageNames.filter((name, index) => packageNames.indexOf(name) < index);
  console.log(`  Packages bundled more than once: ${duplicateNames.join(', ') || 'none'}`);
  console.log('  Largest packages, by source size before minification:');
  for (const [packagePath, byteCount] of packageSizes.slice(0, LISTED_PACKAGE_COUNT))
    console.log(`  ${formatMegabytes(byteCount)}  ${packagePath}`);
}

function listViolations({ codeBytes, assetBytes, sourceMap: { sources } }) {
  const violations = sources
    .filter((source) => TOOLING_PATH_PATTERN.test(source))
    .map((source) => `the bundle contains the tooling file ${source}`);
  // If Expo changed its path format, TOOLING_PATH_PATTERN would silently match nothing.
  if (!sources.includes('/drivers/location.js'))
    violations.push('the source map does not list /drivers/location.js');
  if (sources.some((source) => source.startsWith('/functions/node_modules/')))
    violations.push('the bundle contains a library from functions/node_modules');
  if (hasHermesCompiler && codeBytes > MAX_BYTECODE_BYTES)
    violations.push(`the bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  if (assetBytes > MAX_ASSET_BYTES)
    violations.push(`the assets exceed ${formatMegabytes(MAX_ASSET_BYTES)}`);
  return violations;
}

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'cobblehop-bundles-'));
const outputDirectory = path.join(temporaryDirectory, 'export');
try {
  await exportBundles(outputDirectory, temporaryDirectory);
  for (const platform of PLATFORMS) {
    const bundle = await readBundle(outputDirectory, platform);
    printSizes(platform, bundle);
    for (const violation of listViolations(bundle)) {
      console.error(`FAIL ${platform}: ${violation}`);
      process.exitCode = 1;
    }
  }
} finally {
  await rm(temporaryDirectory, { recursive: true, force: true });
}
