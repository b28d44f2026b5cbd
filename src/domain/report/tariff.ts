/**
 * The ministry's yearly licence fees, in shekels. They change each 1 April: see
 * docs/release.md.
 */
export const TARIFF = {
  year: 2026,
  broadcastFee: 135,
  /** By the year in which the car went on the road, then by its fee group, 1 to 7. */
  cars: [
    { fromYear: 2024, byGroup: [1266, 1610, 1941, 2315, 2651, 3764, 5364] },
    { fromYear: 2021, byGroup: [1109, 1404, 1698, 1968, 2184, 2823, 3753] },
    { fromYear: 2017, byGroup: [972, 1230, 1487, 1674, 1802, 2117, 2627] },
    { fromYear: 0, byGroup: [849, 1076, 1297, 1422, 1490, 1585, 1840] },
  ],
  electricMotorcycle: 52,
  motorcycles: [
    { upToCc: 50, fee: 52 },
    { upToCc: 150, fee: 194 },
    { upToCc: Infinity, fee: 357 },
  ],
  dieselTrucks: [
    { upToKg: 16_000, fee: 2292 },
    { upToKg: 20_000, fee: 2877 },
    { upToKg: Infinity, fee: 3964 },
  ],
  otherTruck: 452,
};
