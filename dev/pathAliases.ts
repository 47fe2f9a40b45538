import {fileURLToPath} from 'node:url';

/** The app's own path aliases (mobile/tsconfig.json), in the form that Vite and Vitest take. */
export const APP_PATH_ALIAS = {
  find: /^@(core|features|navigation|shared|store)\//,
  replacement: `${fileURLToPath(new URL('../mobile/src', import.meta.url))}/$1/`,
};
