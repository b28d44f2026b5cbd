import type { PartLoaders } from './partLoaders';
import { PART_NAMES, type Findings, type PartName } from '../../domain/report/findings';

/** Loads every part that is still missing, all at once, and reports each as it settles. */
export async function completeFindings(
  start: Findings,
  loaders: PartLoaders,
  onProgress: (findings: Findings) => void,
): Promise<void> {
  let findings: Findings = { ...start, failed: [] };
  onProgress(findings);

  async function load(name: PartName) {
    if (findings.parts[name] !== undefined) return;
    try {
      const part = await loaders[name](findings);
      findings = { ...findings, parts: { ...findings.parts, [name]: part } };
    } catch {
      findings = { ...findings, failed: [...findings.failed, name] };
    }
    onProgress(findings);
  }

  const independent = PART_NAMES.filter(
    (name) => name !== 'openRecalls' && name !== 'recallNotices',
  );
  await Promise.all([
    load('openRecalls').then(() => load('recallNotices')),
    ...independent.map(load),
  ]);
}
