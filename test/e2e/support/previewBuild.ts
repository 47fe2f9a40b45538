import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, mergeConfig} from 'vite';
import {createViteConfig} from '../../../dev/preview/viteConfig';

/** Builds the preview once for all workers, into PREVIEW_DIRECTORY. Returns the function that removes it. */
export default async function buildPreview() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'porchnote-preview-'));
  await build(mergeConfig(createViteConfig('production'), {build: {outDir}}));
  process.env.PREVIEW_DIRECTORY = outDir;
  return () => rm(outDir, {recursive: true});
}
