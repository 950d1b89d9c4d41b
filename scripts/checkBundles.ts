import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const OUTPUT_DIRECTORIES = [
  'functions/dist',
  'mobile/dist/_expo/static/js/android',
  'mobile/dist/_expo/static/js/ios',
];
const DEV_SOURCE_PATH = /(^|\/)(dev|test|bench)\/|\.test\./;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** The project's own files in the bundle of `outputDirectory`, according to its source map. */
function listBundledSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(join(outputDirectory, fileName), 'utf8'))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources)
    .filter((sourcePath) => !sourcePath.includes('node_modules/'));
}

for (const outputDirectory of OUTPUT_DIRECTORIES) {
  const sourcePaths = listBundledSources(outputDirectory);
  if (sourcePaths.length === 0) throw new Error(`${outputDirectory} has no source map`);

  const devPaths = sourcePaths.filter((sourcePath) => DEV_SOURCE_PATH.test(sourcePath));
  if (devPaths.length > 0) throw new Error(`${outputDirectory} contains ${devPaths.join(', ')}`);
  console.log(`${outputDirectory}: ${sourcePaths.length} source files, none from dev/ or test/`);
}
