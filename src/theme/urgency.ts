export const URGENCY_TONES = { overdue: 'danger', soon: 'warning', later: 'success' } as const;
