import type { Cells, TableRow } from './fakeMinistry';

interface CarDetails {
  /** Cells of the car's own row. */
  vehicle?: Cells;
  /** Null for a car that the history table does not cover. */
  history?: Cells | null;
  /** The month, as YYYYMM, and the type of each ownership. */
  owners?: [number, string][];
  towHook?: string;
  price?: number;
  feeGroup?: number;
}

/** An invented private car's rows in every table that would hold it. */
export function carRows(plate: number, details: CarDetails = {}): TableRow[] {
  const {
    history = {},
    owners = [[202103, 'פרטי']],
    towHook = 'אין וו גרירה',
    price = 139_900,
    feeGroup = 3,
  } = details;
  const key = { mispar_rechev: plate };
  const modelKey = {
    tozeret_cd: 413,
    degem_cd: plate % 10_000,
    sug_degem: 'P',
    shnat_yitzur: details.vehicle?.shnat_yitzur ?? 2021,
  };
  const vehicle = {
    tozeret_nm: 'טויוטה יפן',
    degem_nm: 'ZWE211L',
    kinuy_mishari: 'COROLLA',
    ramat_gimur: 'SUN',
    tzeva_rechev: 'שנהב לבן',
    sug_delek_nm: 'בנזין',
    baalut: 'פרטי',
    misgeret: `ZZZBA3BE0J${plate}`,
    moed_aliya_lakvish: '2021-3',
    mivchan_acharon_dt: '2026-03-10',
    tokef_dt: '2027-03-14',
    ...details.vehicle,
  };
  const unchanged = { shinui_mivne_ind: 0, gapam_ind: 0, shnui_zeva_ind: 0, shinui_zmig_ind: 0 };

  const rows: TableRow[] = [
    ['private', { ...key, ...modelKey, ...vehicle }],
    ['continuation', { ...key, grira_nm: towHook }],
    ['prices', { ...modelKey, mehir: price }],
    ['models', { ...modelKey, kvuzat_agra_cd: feeGroup, mishkal_kolel: 1835 }],
    ...owners.map(([month, type]): TableRow => [
      'ownership',
      { ...key, baalut_dt: month, baalut: type },
    ]),
  ];
  if (history) {
    const recorded = { kilometer_test_aharon: 68_420, rishum_rishon_dt: '2021-03-15' };
    rows.push(['history', { ...key, ...unchanged, ...recorded, ...history }]);
  }
  return rows;
}

export function recallRow(
  plate: number,
  code: number,
  description = 'החלפת כרית האוויר של הנהג',
): TableRow {
  return [
    'openRecalls',
    {
      MISPAR_RECHEV: plate,
      RECALL_ID: code,
      SUG_RECALL: 'תקלה סידרתית בטיחותית',
      TEUR_TAKALA: description,
      TAARICH_PTICHA: '2024-05-12',
    },
  ];
}

export function recallNoticeRow(code: number, phone: string): TableRow {
  return ['recallNotices', { RECALL_ID: code, YEVUAN_TEUR: 'מוטורס הגליל', TELEPHONE: phone }];
}
