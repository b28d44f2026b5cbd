const MODEL_KEY = {
  makeCode: 'tozeret_cd',
  modelCode: 'degem_cd',
  modelType: 'sug_degem',
  year: 'shnat_yitzur',
};

const ROAD_VEHICLE = {
  plate: 'mispar_rechev',
  make: 'tozeret_nm',
  modelName: 'degem_nm',
  year: 'shnat_yitzur',
};

const DESCRIBED_VEHICLE = {
  ...ROAD_VEHICLE,
  tradeName: 'kinuy_mishari',
  trim: 'ramat_gimur',
  colour: 'tzeva_rechev',
  fuel: 'sug_delek_nm',
  chassis: 'misgeret',
  ownerType: 'baalut',
  onRoadSince: 'moed_aliya_lakvish',
};

const CAR = {
  ...DESCRIBED_VEHICLE,
  ...MODEL_KEY,
  lastTest: 'mivchan_acharon_dt',
  validUntil: 'tokef_dt',
};

const CANCELLED_VEHICLE = {
  ...DESCRIBED_VEHICLE,
  typeName: 'sug_rechev_nm',
  cancelledOn: 'bitul_dt',
};

const VEHICLE_WITHOUT_MODEL = {
  ...ROAD_VEHICLE,
  fuel: 'sug_delek_nm',
  chassis: 'mispar_shilda',
  euCategory: 'tkina_EU',
  weightKg: 'mishkal_kolel',
  engineCc: 'nefach_manoa',
};

/** Each table's resource id, its usual size, and the ministry's name for each field we read. */
export const TABLES = {
  private: { id: '053cea08-09bc-40ec-8f7a-156f0677aff3', usualRows: 4_200_000, columns: CAR },
  motorcycle: {
    id: 'bf9df4e2-d90d-4c0a-a400-19e15af8e95f',
    usualRows: 195_000,
    columns: {
      ...ROAD_VEHICLE,
      typeName: 'sug_rechev_nm',
      fuel: 'sug_delek_nm',
      chassis: 'misgeret',
      ownerType: 'baalut',
      origin: 'mkoriut_nm',
      onRoadSince: 'moed_aliya_lakvish',
      engineCc: 'nefach_manoa',
    },
  },
  heavy: {
    id: 'cd3acc5c-03c3-4c89-9c54-d40f93c0d790',
    usualRows: 426_000,
    columns: {
      ...VEHICLE_WITHOUT_MODEL,
      typeName: 'kvutzat_sug_rechev',
      onRoadSince: 'moed_aliya_lakvish',
      towHook: 'grira_nm',
    },
  },
  personalImport: {
    id: '03adc637-b6fe-402b-9937-7c3d3afc9140',
    usualRows: 27_000,
    columns: {
      ...ROAD_VEHICLE,
      typeName: 'sug_rechev_nm',
      fuel: 'sug_delek_nm',
      chassis: 'shilda',
      origin: 'sug_yevu',
      onRoadSince: 'moed_aliya_lakvish',
      engineCc: 'nefach_manoa',
      lastTest: 'mivchan_acharon_dt',
      validUntil: 'tokef_dt',
    },
  },
  publicTransport: {
    id: 'cf29862d-ca25-4691-84f6-1be60dcb4a1e',
    usualRows: 66_000,
    columns: {
      ...ROAD_VEHICLE,
      tradeName: 'kinuy_mishari',
      typeName: 'sug_rechev_nm',
      colour: 'tzeva_rechev',
      validUntil: 'tokef_dt',
      cancelCode: 'bitul_cd',
      cancelReason: 'bitul_nm',
      cancelledOn: 'bitul_dt',
    },
  },
  inactive: { id: 'f6efe89a-fb3d-43a4-bb61-9bf12a9b9099', usualRows: 617_000, columns: CAR },
  inactiveNoModel: {
    id: '6f6acd03-f351-4a8f-8ecf-df792f4f573a',
    usualRows: 1_440_000,
    columns: VEHICLE_WITHOUT_MODEL,
  },
  cancelled: {
    id: '851ecab1-0622-4dbe-a6c7-f950cf82abf9',
    usualRows: 1_250_000,
    columns: CANCELLED_VEHICLE,
  },
  cancelled2010: {
    id: '4e6b9724-4c1e-43f0-909a-154d4cc4e046',
    usualRows: 670_000,
    columns: CANCELLED_VEHICLE,
  },
  cancelled2000: {
    id: 'ec8cbc34-72e1-4b69-9c48-22821ba0bd6c',
    usualRows: 500_000,
    columns: CANCELLED_VEHICLE,
  },
  equipment: {
    id: '58dc4654-16b1-42ed-8170-98fadec153ea',
    usualRows: 187_000,
    columns: {
      plate: 'mispar_tzama',
      make: 'shilda_totzar_en_nm',
      modelName: 'degem_nm',
      year: 'shnat_yitzur',
      typeName: 'sug_tzama_nm',
      fuel: 'hanaa_nm',
      chassis: 'mispar_shilda',
      onRoadSince: 'rishum_date',
      validUntil: 'tokef_date',
    },
  },
  history: {
    id: '56063a99-8a3e-4ff4-912e-5966c0279bad',
    usualRows: 2_530_000,
    columns: {
      plate: 'mispar_rechev',
      odometerKm: 'kilometer_test_aharon',
      firstRegistration: 'rishum_rishon_dt',
      origin: 'mkoriut_nm',
      structure: 'shinui_mivne_ind',
      lpg: 'gapam_ind',
      colour: 'shnui_zeva_ind',
      tyres: 'shinui_zmig_ind',
    },
  },
  ownership: {
    id: 'bb2355dc-9ec7-4f06-9c3f-3344672171da',
    usualRows: 5_700_000,
    columns: { plate: 'mispar_rechev', month: 'baalut_dt', ownerType: 'baalut' },
  },
  openRecalls: {
    id: '36bf1404-0be4-49d2-82dc-2f1ead4a8b93',
    usualRows: 127_000,
    columns: {
      plate: 'MISPAR_RECHEV',
      code: 'RECALL_ID',
      description: 'TEUR_TAKALA',
      opened: 'TAARICH_PTICHA',
    },
  },
  recallNotices: {
    id: '2c33523f-87aa-44ec-a736-edbb0a82975e',
    usualRows: 3_600,
    columns: { code: 'RECALL_ID', importer: 'YEVUAN_TEUR', phone: 'TELEPHONE' },
  },
  continuation: {
    id: '0866573c-40cd-4ca8-91d2-9dd2d7a492e5',
    usualRows: 4_200_000,
    columns: { plate: 'mispar_rechev', towHook: 'grira_nm' },
  },
  safetyRetrofit: {
    id: '83bfb278-7be1-4dab-ae2d-40125a923da1',
    usualRows: 1_160_000,
    columns: { plate: 'mispar_rechev' },
  },
  particleFilter: {
    id: '7cb2bd95-bf2e-49b6-aea1-fcb5ff6f0473',
    usualRows: 6_600,
    columns: { plate: 'mispar_rechev', fittedOn: 'taarich_hatkana' },
  },
  prices: {
    id: '39f455bf-6db0-4926-859d-017f34eacbcb',
    usualRows: 105_000,
    columns: { ...MODEL_KEY, price: 'mehir' },
  },
  models: {
    id: '142afde2-6228-49f9-8a29-9b6c3a0cbe40',
    usualRows: 105_000,
    columns: { ...MODEL_KEY, feeGroup: 'kvuzat_agra_cd', weightKg: 'mishkal_kolel' },
  },
};

export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** The fields of a table, or of any table in a union. */
export type FieldOf<Table extends TableName> = {
  [Name in Table]: keyof (typeof TABLES)[Name]['columns'];
}[Table];

/** The two old archives are never reloaded, and hold a plate as text padded to eight digits. */
export function isArchive(table: TableName): boolean {
  return table === 'cancelled2010' || table === 'cancelled2000';
}

/** Some tables shrink over the years. The private one only grows, and has been seen part-filled. */
export function isFullSize(table: TableName, rows: number): boolean {
  return rows >= TABLES[table].usualRows * (table === 'private' ? 0.9 : 0.5);
}
