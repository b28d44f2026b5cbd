import { FakeMinistry, type TableRow } from './fakeMinistry';
import { carRows, recallNoticeRow, recallRow } from './rows';
import { addDays, addMonths, type IsoDate } from '../../src/domain/calendar';

/** The vehicles are invented. The README lists their numbers. */
export const SAMPLE = {
  cleanCar: 7654321,
  troubledCar: 87654321,
  newCar: 90011223,
  oldCar: 5544332,
  failingSection: 7000500,
  usedImport: 60708091,
  motorcycle: 3322110,
  trailer: 9988776,
  atv: 4455667,
  truck: 6677889,
  bus: 8811223,
  inactive: 2233445,
  cancelled: 1122334,
  equipment: 48213,
  vehicleAndMachine: 123456,
};

/** Its dates are counted from `today`, so that the samples never go stale. */
export function createSampleMinistry(today: IsoDate): FakeMinistry {
  const ministry = new FakeMinistry([
    ...cars(today),
    ...otherVehicles(today),
    ...machines(today),
    ...retiredVehicles(),
  ]);
  ministry.failingByPlate[SAMPLE.failingSection] = 'ownership';
  return ministry;
}

function licence(today: IsoDate, daysLeft: number) {
  const validUntil = addDays(today, daysLeft);
  return { tokef_dt: validUntil, mivchan_acharon_dt: addMonths(validUntil, -12) };
}

function cars(today: IsoDate): TableRow[] {
  const newLicence = licence(today, 270);
  const registered = newLicence.mivchan_acharon_dt;
  const [year = 0, month = 0] = registered.split('-').map(Number);
  return [
    ...carRows(SAMPLE.cleanCar, { vehicle: licence(today, 143) }),

    ...carRows(SAMPLE.troubledCar, {
      vehicle: {
        ...licence(today, -19),
        tozeret_nm: 'יונדאי ד. קורי',
        kinuy_mishari: 'TUCSON',
        ramat_gimur: 'PRIME',
        shnat_yitzur: 2018,
        moed_aliya_lakvish: '2018-6',
        tzeva_rechev: 'אפור כהה מטלי',
        sug_delek_nm: 'דיזל',
        baalut: 'סוחר',
      },
      history: {
        kilometer_test_aharon: 214_870,
        rishum_rishon_dt: '2018-06-04 00:00:00',
        mkoriut_nm: 'השכרה',
        shinui_mivne_ind: 1,
        shnui_zeva_ind: 1,
        shinui_zmig_ind: 1,
      },
      owners: [
        [201806, 'החכר'],
        [202107, 'פרטי'],
        [202107, 'סוחר'],
        [202203, 'פרטי'],
        [202301, 'חברה'],
        [202409, 'פרטי'],
        [202608, 'סוחר'],
      ],
      towHook: 'וו גרירה קבוע',
      price: 164_900,
      feeGroup: 4,
    }),
    recallRow(
      SAMPLE.troubledCar,
      90412,
      'חשש לקצר ביחידת הבקרה של הבלמים, שעלול לגרום לשריפה בתא המנוע',
    ),
    recallRow(SAMPLE.troubledCar, 90877),
    recallNoticeRow(90412, '03-5550142/3'),
    ['safetyRetrofit', { mispar_rechev: SAMPLE.troubledCar }],
    ['particleFilter', { mispar_rechev: SAMPLE.troubledCar, taarich_hatkana: '2022-02-17' }],

    ...carRows(SAMPLE.newCar, {
      vehicle: {
        ...newLicence,
        tozeret_nm: 'בי ווי די סין',
        kinuy_mishari: 'ATTO 3',
        ramat_gimur: 'DESIGN',
        shnat_yitzur: year,
        moed_aliya_lakvish: `${year}-${month}`,
        tzeva_rechev: 'כחול',
        sug_delek_nm: 'חשמל',
      },
      history: { kilometer_test_aharon: 12, rishum_rishon_dt: registered },
      owners: [[year * 100 + month, 'פרטי']],
      price: 168_500,
      feeGroup: 4,
    }),

    ...carRows(SAMPLE.oldCar, {
      vehicle: {
        ...licence(today, 12),
        tozeret_nm: 'מזדה יפן',
        kinuy_mishari: 'MAZDA 3',
        ramat_gimur: 'ACTIVE',
        shnat_yitzur: 2011,
        moed_aliya_lakvish: '2011-9',
        tzeva_rechev: 'כסף מטלי',
        sug_delek_nm: 'גפמ"',
      },
      history: null,
      owners: [],
      price: 118_000,
      feeGroup: 2,
    }),

    ...carRows(SAMPLE.failingSection, {
      vehicle: {
        ...licence(today, 64),
        tozeret_nm: 'קיה סלובקיה',
        kinuy_mishari: 'CEED',
        ramat_gimur: 'EX',
      },
    }),
  ];
}

function otherVehicles(today: IsoDate): TableRow[] {
  const bus = {
    mispar_rechev: SAMPLE.bus,
    tozeret_nm: 'מאן גרמניה',
    degem_nm: 'LION R33',
    shnat_yitzur: 2019,
  };
  return [
    [
      'personalImport',
      {
        mispar_rechev: SAMPLE.usedImport,
        ...licence(today, 200),
        tozeret_nm: 'פורד ארהב"',
        degem_nm: 'MUSTANG',
        shnat_yitzur: 2020,
        sug_rechev_nm: 'פרטי נוסעים',
        sug_delek_nm: 'בנזין',
        sug_yevu: 'יבוא אישי-משומש',
        moed_aliya_lakvish: '2022-1',
        shilda: 'ZZZ6P8TH0L5100234',
      },
    ],
    [
      'history',
      {
        mispar_rechev: SAMPLE.usedImport,
        kilometer_test_aharon: 91_300,
        rishum_rishon_dt: '2022-01-20',
        shinui_mivne_ind: 0,
      },
    ],
    ['ownership', { mispar_rechev: SAMPLE.usedImport, baalut_dt: 202201, baalut: 'פרטי' }],
    [
      'motorcycle',
      {
        mispar_rechev: SAMPLE.motorcycle,
        tozeret_nm: 'ימאהה יפן',
        degem_nm: 'MT-07',
        shnat_yitzur: 2016,
        sug_rechev_nm: 'אופנוע',
        sug_delek_nm: 'בנזין',
        nefach_manoa: 689,
        baalut: 'פרטי',
        moed_aliya_lakvish: '2016-5',
        misgeret: 'ZZZRM0410G0004417',
      },
    ],
    [
      'heavy',
      {
        mispar_rechev: SAMPLE.trailer,
        tozeret_nm: 'נגררי העמק',
        degem_nm: 'NG-750',
        shnat_yitzur: 2015,
        tkina_EU: 'O1',
        kvutzat_sug_rechev: 'גרור',
        sug_delek_nm: 'לא ידוע קוד 0',
        mishkal_kolel: 750,
        mispar_shilda: '150772',
      },
    ],
    [
      'heavy',
      {
        mispar_rechev: SAMPLE.atv,
        tozeret_nm: 'פולאריס ארהב"',
        degem_nm: 'RANGER 570',
        shnat_yitzur: 2016,
        tkina_EU: 'T1',
        kvutzat_sug_rechev: 'טרקטור',
        sug_delek_nm: 'בנזין',
        grira_nm: 'יש וו גרירה',
      },
    ],
    [
      'heavy',
      {
        mispar_rechev: SAMPLE.truck,
        tozeret_nm: 'וולבו שבדיה',
        degem_nm: 'FL280',
        shnat_yitzur: 2014,
        tkina_EU: 'N3',
        kvutzat_sug_rechev: 'משא',
        sug_delek_nm: 'דיזל',
        mishkal_kolel: 18_000,
        grira_nm: 'אין וו גרירה',
      },
    ],
    ['heavy', { ...bus, tkina_EU: 'M3', kvutzat_sug_rechev: 'אוטובוס', sug_delek_nm: 'דיזל' }],
    [
      'publicTransport',
      {
        ...bus,
        tzeva_rechev: 'ירוק',
        bitul_cd: '0',
        bitul_nm: 'לא מבוטל',
        tokef_dt: addDays(today, 95),
      },
    ],
    [
      'heavy',
      {
        mispar_rechev: SAMPLE.vehicleAndMachine,
        tozeret_nm: 'פולקסווגן גרמנ',
        degem_nm: 'חיפושית 1300',
        shnat_yitzur: 1971,
        tkina_EU: 'M1',
        sug_delek_nm: 'בנזין',
      },
    ],
  ];
}

function machines(today: IsoDate): TableRow[] {
  return [
    [
      'equipment',
      {
        mispar_tzama: SAMPLE.equipment,
        shilda_totzar_en_nm: 'JCB',
        degem_nm: '3CX',
        shnat_yitzur: 2020,
        sug_tzama_nm: 'מחפרון',
        hanaa_nm: 'סולר',
        mispar_shilda: 'ZZZ3CX4TL02900118',
        rishum_date: '2020-08-02 00:00:00',
        tokef_date: `${addDays(today, 48)} 00:00:00`,
      },
    ],
    [
      'equipment',
      {
        mispar_tzama: SAMPLE.vehicleAndMachine,
        shilda_totzar_en_nm: 'LINDE',
        degem_nm: 'H25',
        shnat_yitzur: 2012,
        sug_tzama_nm: 'מלגזה',
        hanaa_nm: 'סולר',
        rishum_date: '2012-04-16 00:00:00',
        tokef_date: '2012-04-15 00:00:00',
      },
    ],
  ];
}

function retiredVehicles(): TableRow[] {
  const modelKey = { tozeret_cd: 650, degem_cd: 77, sug_degem: 'P', shnat_yitzur: 2004 };
  return [
    ['prices', { ...modelKey, mehir: 109_000 }],
    ['models', { ...modelKey, kvuzat_agra_cd: 2 }],
    [
      'inactive',
      {
        mispar_rechev: SAMPLE.inactive,
        ...modelKey,
        tozeret_nm: 'סובארו יפן',
        kinuy_mishari: 'IMPREZA',
        tzeva_rechev: 'כחול',
        sug_delek_nm: 'בנזין',
        baalut: 'פרטי',
        mivchan_acharon_dt: '2019-02-11',
        tokef_dt: '2020-02-20',
      },
    ],
    [
      'cancelled',
      {
        mispar_rechev: SAMPLE.cancelled,
        tozeret_nm: "סקודה צ'כיה",
        kinuy_mishari: 'FABIA',
        shnat_yitzur: 2015,
        moed_aliya_lakvish: 2015,
        tzeva_rechev: 'אדום',
        sug_delek_nm: 'בנזין',
        sug_rechev_nm: 'פרטי נוסעים',
        baalut: 'פרטי',
        bitul_dt: '2025-08-14 00:00:00',
      },
    ],
  ];
}
