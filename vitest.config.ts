import { defineConfig } from 'vitest/config';

const project = (name: string, include: string): object => ({
  test: { name, include: [include], testTimeout: 60_000, hookTimeout: 60_000 },
});

// Screens are `.test.tsx`, and run under jest-expo instead.
export default defineConfig({
  test: {
    projects: [
      project('domain', 'packages/domain/src/**/*.test.ts'),
      project('language', 'packages/language/src/**/*.test.ts'),
      project('server', 'packages/server/src/**/*.test.ts'),
      project('app', 'packages/app/src/**/*.test.ts'),
      project('sync', 'e2e/sync/**/*.test.ts'),
    ],
  },
});
