/** Fails when an exported native bundle is too large or holds dev tooling or tests. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 7_000_000;
const PLATFORMS = ['ios', 'android'] as const;
// Source maps name each module by its path from the repository root.
const TOOLING_SOURCE_PATTERN = /^\/?(dev|e2e|__tests__)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(bundlePath: string): void {
  const { size } = statSync(bundlePath);
  if (size >= MAX_BUNDLE_BYTES) {
    throw new Error(`${bundlePath} has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.some((source) => /^\/?AppRoot\.tsx$/.test(source))) {
    throw new Error(`${bundlePath}.map does not list AppRoot.tsx relative to the repository root.`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`${bundlePath} holds tooling modules: ${toolingSources.join(', ')}`);
  }
  console.log(`${bundlePath}: ${size} bytes, ${sources.length} modules, none from dev tooling`);
}

const [exportDirectory = 'dist'] = process.argv.slice(2);
const { fileMetadata } = readJson<ExportMetadata>(path.join(exportDirectory, 'metadata.json'));
for (const platform of PLATFORMS) {
  checkBundle(path.join(exportDirectory, fileMetadata[platform].bundle));
}
