import type { Findings, PartName } from './findings';

export type SectionStatus = 'loading' | 'failed' | 'loaded';
export type Sections = ReturnType<typeof sectionsOf>;
export type SectionName = keyof Sections;

/** A section of the report is loaded once every part that it draws on has arrived. */
export function sectionsOf({ parts, failed }: Findings) {
  const statusOf = (...needed: PartName[]): SectionStatus => {
    if (needed.some((name) => failed.includes(name))) return 'failed';
    return needed.every((name) => parts[name] !== undefined) ? 'loaded' : 'loading';
  };
  return {
    validity: statusOf('datedRecord'),
    odometer: statusOf('history', 'datedRecord'),
    ownership: statusOf('ownership'),
    recalls: statusOf('openRecalls'),
    importers: statusOf('recallNotices'),
    changes: statusOf('history', 'towHook', 'safetyRetrofit', 'particleFilter'),
    price: statusOf('price'),
    fee: statusOf('feeBasis'),
    details: statusOf('history', 'datedRecord'),
  };
}

export function anySectionIs(status: SectionStatus, sections: Sections): boolean {
  return Object.values(sections).includes(status);
}
