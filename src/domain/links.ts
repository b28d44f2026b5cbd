const SCHEME = 'betokef://';
const VEHICLE_PATH = /^vehicle\/([0-9a-f-]{36})\/?(?:[?#].*)?$/;
/** Expo's dev client launches the app through the app's own scheme. */
const LAUNCH_PATH = /^(\/?$|expo-development-client)/;

export const VEHICLE_LIST_LINK = `${SCHEME}vehicles`;

/** With no id, the destination is My Vehicles. */
export interface Destination {
  vehicleId?: string;
}

export function vehicleLink(vehicleId: string): string {
  return `${SCHEME}vehicle/${vehicleId}`;
}

/** Null for an address that only launches the app. */
export function parseLink(url: string): Destination | null {
  const address = url.toLowerCase();
  if (!address.startsWith(SCHEME)) return null;
  const path = address.slice(SCHEME.length);
  return LAUNCH_PATH.test(path) ? null : { vehicleId: VEHICLE_PATH.exec(path)?.[1] };
}
