import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildAgent } from '../../dev/stack/Agent';
import { buildPreview } from '../../dev/stack/previewServer';

/** Builds the agent and the preview once for all of Playwright's workers. */
export default async function buildPrograms(): Promise<() => Promise<void>> {
  const previewDirectory = await mkdtemp(join(tmpdir(), 'roamtab-preview-'));
  process.env.ROAMTAB_PREVIEW_DIRECTORY = previewDirectory;
  await Promise.all([buildAgent(), buildPreview(previewDirectory)]);
  return () => rm(previewDirectory, { recursive: true });
}
