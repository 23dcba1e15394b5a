import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/drills/*.drill.ts'],
    fileParallelism: false,
    testTimeout: 600_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
