/** `askable` means off, but the system would still show its prompt. */
export type Permission = 'granted' | 'askable' | 'blocked';

/** Android says `denied` before its first prompt too, so only `canAskAgain` tells the two apart. */
export function toPermission({
  status,
  canAskAgain,
}: {
  status: string;
  canAskAgain: boolean;
}): Permission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}
