export interface Labelled {
  label: string;
  /** What the control belongs to, for a screen reader, where a page has several with one label. */
  subject?: string;
}

export function spokenLabel({ label, subject }: Labelled): string {
  return subject ? `${label}: ${subject}` : label;
}
