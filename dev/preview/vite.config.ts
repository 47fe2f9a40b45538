import {defineConfig} from 'vite';
import {DEV_PORTS, formatLoopbackUrl, LOOPBACK_HOST} from '../ports.ts';
import {createServerProxy, createViteConfig} from './viteConfig.ts';

export default defineConfig({
  ...createViteConfig('development'),
  server: {
    host: LOOPBACK_HOST,
    port: DEV_PORTS.preview,
    strictPort: true,
    proxy: createServerProxy(formatLoopbackUrl(DEV_PORTS.api)),
    warmup: {clientFiles: ['./phone.tsx']},
  },
});
