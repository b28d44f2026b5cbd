import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppCore } from './useAppCore';
import { useReportedSave } from './useReportedSave';
import { addToHistory } from '../domain/lookupHistory';
import { makeAndModel } from '../domain/report/record';
import type { Report } from '../domain/report/report';

export function useHistory() {
  const { history, reportCache } = useAppCore();
  const reportedSave = useReportedSave();
  return {
    entries: useStore(history, ({ data }) => data),
    /** The saved reports go too, as they also tell what was looked up. */
    clear: () => reportedSave(history.update(() => []).then(reportCache.clear)),
  };
}

export function useRecordInHistory(report: Report): void {
  const { history } = useAppCore();
  const { plate, series } = report;
  const label = makeAndModel(report);

  useEffect(() => {
    const entry = { plate, series, label, viewedAt: new Date().toISOString() };
    // The user did not ask for this write, so its failure should not cover the report.
    history.update((entries) => addToHistory(entries, entry)).catch(() => {});
  }, [history, plate, series, label]);
}
