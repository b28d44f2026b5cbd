import * as fc from 'fast-check';

import { parseLink, VEHICLE_LIST_LINK, vehicleLink } from '../links';

test("a vehicle's link leads back to it", () => {
  fc.assert(
    fc.property(fc.uuid(), (vehicleId) => {
      expect(parseLink(vehicleLink(vehicleId))).toEqual({ vehicleId });
    }),
  );
});

test.each([VEHICLE_LIST_LINK, 'betokef://vehicle/', 'betokef://vehicle/%E0%', 'betokef://other/1'])(
  '%s leads to the list',
  (url) => {
    expect(parseLink(url)).toEqual({});
  },
);

test.each([
  'betokef://',
  'betokef://expo-development-client/?url=x',
  'https://example.com/vehicle/1',
])('%s only launches the app', (url) => {
  expect(parseLink(url)).toBeNull();
});

test('no link yields an id that it does not hold', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.uuid()), fc.string(), (id, tail) => {
      const url = vehicleLink(id) + tail;
      expect(url).toContain(parseLink(url).vehicleId ?? '');
    }),
  );
});
