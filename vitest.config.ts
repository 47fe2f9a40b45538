import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';
import {APP_PATH_ALIAS} from './dev/pathAliases.ts';

export default defineConfig({
  resolve: {alias: [APP_PATH_ALIAS]},
  test: {
    include: ['test/{contracts,server,sync}/**/*.test.ts'],
    // Each worker opens up to ten connections, and PostgreSQL admits 100 by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 15_000, interval: 20}},
  },
});
