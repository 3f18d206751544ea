import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreview } from '../../dev/stack/previewServer';

/** Builds the preview once for all of Playwright's workers. */
export default async function setUpPreview(): Promise<() => Promise<void>> {
  const previewDirectory = await mkdtemp(join(tmpdir(), 'roamtab-preview-'));
  process.env.ROAMTAB_PREVIEW_DIRECTORY = previewDirectory;
  await buildPreview(previewDirectory);
  return () => rm(previewDirectory, { recursive: true });
}
