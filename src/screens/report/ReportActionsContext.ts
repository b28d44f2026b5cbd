import { createContext } from 'react';

interface ReportActions {
  retry(): Promise<void>;
  dial(phoneNumber: string): Promise<void>;
}

/** Null in the shared image, which has no buttons. */
export const ReportActionsContext = createContext<ReportActions | null>(null);
