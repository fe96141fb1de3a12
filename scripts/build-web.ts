import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { run } from './run.ts';

const dist = 'packages/app/dist';

export async function buildWeb(): Promise<void> {
  run('expo export --platform web', { cwd: 'packages/app' });

  const { warnings } = await generateSW({
    globDirectory: dist,
    globPatterns: ['**/*.{html,js,css,ttf,png,svg,webmanifest}'],
    // Fonts keep their node_modules path in the export, which Workbox skips by default.
    globIgnores: [],
    swDest: `${dist}/service-worker.js`,
    navigateFallback: '/app/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  });
  // A warning means that a file was left out, and the app would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  for (const file of globSync(`${dist}/**/*.{js,css,ttf,html}`)) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
    );
  }
}
