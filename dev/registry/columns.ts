import type { TableName } from '../../src/api/tables';

export type Columns = Record<string, 'numeric' | 'text'>;

function ofType(type: Columns[string], names: string[]): Columns {
  return Object.fromEntries(names.map((name) => [name, type]));
}

function columns({ numeric, text }: { numeric: string; text: string }): Columns {
  return { ...ofType('numeric', numeric.split(/\s+/)), ...ofType('text', text.split(/\s+/)) };
}

const CAR = columns({
  numeric: `mispar_rechev tozeret_cd degem_cd ramat_eivzur_betihuty kvutzat_zihum shnat_yitzur
      tzeva_cd horaat_rishum`,
  text: `sug_degem tozeret_nm degem_nm ramat_gimur degem_manoa mivchan_acharon_dt tokef_dt
      baalut misgeret tzeva_rechev zmig_kidmi zmig_ahori sug_delek_nm moed_aliya_lakvish
      kinuy_mishari`,
});

const CANCELLED = columns({
  numeric: `mispar_rechev tozeret_cd degem_cd sug_rechev_cd moed_aliya_lakvish mishkal_kolel
      ramat_eivzur_betihuty kvutzat_zihum shnat_yitzur horaat_rishum`,
  text: `tozeret_nm degem_nm sug_rechev_nm bitul_dt misgeret tozar_manoa degem_manoa
      mispar_manoa ramat_gimur baalut tzeva_rechev zmig_kidmi zmig_ahori sug_delek_nm
      kinuy_mishari`,
});

const ARCHIVE = ofType('text', Object.keys(CANCELLED));

/**
 * Every column of the ministry's tables, kept apart from the app's list so that each
 * checks the other.
 */
export const COLUMNS: Record<TableName, Columns> = {
  private: CAR,
  inactive: CAR,
  cancelled: CANCELLED,
  cancelled2010: ARCHIVE,
  cancelled2000: ARCHIVE,
  motorcycle: columns({
    numeric: `mispar_rechev tozeret_cd shnat_yitzur sug_delek_cd mishkal_kolel
      kod_omes_zmig_kidmi kod_omes_zmig_ahori nefach_manoa hespek sug_rechev_cd
      horaat_rishum mispar_mekomot_leyd_nahag mispar_mekomot`,
    text: `tozeret_nm tozeret_eretz_nm degem_nm sug_delek_nm mida_zmig_kidmi mida_zmig_ahori
      kod_mehirut_zmig_kidmi kod_mehirut_zmig_ahori misgeret moed_aliya_lakvish
      sug_rechev_EU_cd sug_rechev_nm mispar_manoa baalut mkoriut_nm`,
  }),
  heavy: columns({
    numeric: `mispar_rechev shnat_yitzur tozeret_cd mishkal_kolel mishkal_azmi nefach_manoa
      mishkal_mitan_harama horaat_rishum mispar_mekomot_leyd_nahag mispar_mekomot sranim`,
    text: `mispar_shilda tkina_EU tozeret_nm tozeret_eretz_nm sug_delek_cd sug_delek_nm
      degem_nm degem_manoa hanaa_cd hanaa_nm moed_aliya_lakvish kvutzat_sug_rechev
      grira_nm zmig_kidmi zmig_ahori mispar_manoa`,
  }),
  personalImport: columns({
    numeric: 'mispar_rechev tozeret_cd sug_rechev_cd mishkal_kolel shnat_yitzur nefach_manoa',
    text: `shilda tozeret_nm sug_rechev_nm degem_nm tozeret_eretz_nm degem_manoa
      mivchan_acharon_dt tokef_dt sug_yevu moed_aliya_lakvish sug_delek_nm`,
  }),
  publicTransport: columns({
    numeric: `mispar_rechev sug_rechev_cd shnat_yitzur mishkal_kolel tozeret_cd tzeva_cd
      degem_cd mispar_mekomot mispar_mekomot_leyd_nahag`,
    text: `sug_rechev_nm tozeret_nm tzeva_rechev degem_nm kinuy_mishari sug_rechev_EU_cd
      sug_rechev_EU_nm bitul_cd bitul_nm bitul_dt tokef_dt`,
  }),
  inactiveNoModel: columns({
    numeric: `mispar_rechev shnat_yitzur tozeret_cd sug_delek_cd mishkal_kolel mishkal_azmi
      nefach_manoa mishkal_mitan_harama horaat_rishum`,
    text: `mispar_shilda tkina_EU tozeret_nm tozeret_eretz_nm sug_delek_nm degem_nm
      degem_manoa hanaa_cd hanaa_nm`,
  }),
  equipment: columns({
    numeric: `mispar_tzama shilda_totzar_cd shnat_yitzur sug_tzama_cd hanaa_cd koah_sus
      mishkal_ton mishkal_kolel_ton kosher_harama_ton`,
    text: `mispar_shilda shilda_totzar_en_nm sug_tzama_nm hanaa_nm rishum_date tokef_date
      hagbala_cd_1 hagbala_nm_1 hagbala_cd_2 hagbala_nm_2 hagbala_cd_3 hagbala_nm_3
      hagbala_cd_4 hagbala_nm_4 degem_nm`,
  }),
  history: columns({
    numeric: `mispar_rechev kilometer_test_aharon shinui_mivne_ind gapam_ind shnui_zeva_ind
      shinui_zmig_ind`,
    text: 'mispar_manoa rishum_rishon_dt mkoriut_nm',
  }),
  ownership: columns({
    numeric: 'mispar_rechev baalut_dt',
    text: 'baalut',
  }),
  openRecalls: columns({
    numeric: 'MISPAR_RECHEV RECALL_ID',
    text: 'SUG_RECALL SUG_TAKALA TEUR_TAKALA TAARICH_PTICHA',
  }),
  recallNotices: columns({
    numeric: 'RECALL_ID TOZAR_CD SHNAT_RECALL',
    text: `TOZAR_TEUR DEGEM BUILD_BEGIN_A BUILD_END_A SUG_RECALL SUG_TAKALA TEUR_TAKALA
      OFEN_TIKUN TKINA_EU YEVUAN_TEUR TELEPHONE WEBSITE`,
  }),
  continuation: columns({
    numeric: 'mispar_rechev tozeret_cd degem_cd kod_omes_tzmig_kidmi kod_omes_tzmig_ahori',
    text: 'sug_degem kod_mehirut_tzmig_kidmi kod_mehirut_tzmig_ahori grira_nm',
  }),
  safetyRetrofit: columns({
    numeric: 'mispar_rechev',
    text: 'updated_dt',
  }),
  particleFilter: columns({
    numeric: 'mispar_rechev shnat_yitzur',
    text: 'sug_rechev_EU_cd rishum_rishon_dt taarich_hatkana',
  }),
  prices: columns({
    numeric: 'semel_yevuan tozeret_cd degem_cd shnat_yitzur mehir',
    text: 'shem_yevuan sug_degem tozeret_nm degem_nm kinuy_mishari',
  }),
  models: columns({
    numeric: `tozeret_cd degem_cd shnat_yitzur kvuzat_agra_cd nefah_manoa mishkal_kolel gova
      hanaa_cd mazgan_ind abs_ind mispar_kariot_avir hege_koah_ind automatic_ind
      mispar_halonot_hashmal halon_bagg_ind galgaley_sagsoget_kala_ind argaz_ind
      delek_cd mispar_dlatot koah_sus mispar_moshavim bakarat_yatzivut_ind
      kosher_grira_im_blamim kosher_grira_bli_blamim sug_tkina_cd sug_mamir_cd
      technologiat_hanaa_cd kamut_CO2 kamut_NOX kamut_PM10 kamut_HC kamut_HC_NOX
      kamut_CO kamut_CO2_city kamut_NOX_city kamut_PM10_city kamut_HC_city kamut_CO_city
      kamut_CO2_hway kamut_NOX_hway kamut_PM10_hway kamut_HC_hway kamut_CO_hway
      madad_yarok kvutzat_zihum bakarat_stiya_menativ_ind nitur_merhak_milfanim_ind
      zihuy_beshetah_nistar_ind bakarat_shyut_adaptivit_ind zihuy_holchey_regel_ind
      maarechet_ezer_labalam_ind matzlemat_reverse_ind
      hayshaney_lahatz_avir_batzmigim_ind hayshaney_hagorot_ind nikud_betihut
      ramat_eivzur_betihuty teura_automatit_benesiya_kadima_ind
      shlita_automatit_beorot_gvohim_ind zihuy_matzav_hitkarvut_mesukenet_ind
      zihuy_tamrurey_tnua_ind zihuy_rechev_do_galgali CO2_WLTP HC_WLTP PM_WLTP NOX_WLTP
      CO_WLTP CO2_WLTP_NEDC bakarat_stiya_activ_s blima_otomatit_nesia_leahor
      bakarat_mehirut_isa blimat_hirum_lifnei_holhei_regel_ofanaim
      hitnagshut_cad_shetah_met alco_lock dg_metach_solela`,
    text: `sug_degem tozeret_nm tozeret_eretz_nm tozar degem_nm hanaa_nm kariot_avir_source
      halonot_hashmal_source merkav ramat_gimur delek_nm sug_tkina_nm sug_mamir_nm
      technologiat_hanaa_nm bakarat_stiya_menativ_makor_hatkana
      nitur_merhak_milfanim_makor_hatkana zihuy_holchey_regel_makor_hatkana
      shlita_automatit_beorot_gvohim_makor_hatkana zihuy_tamrurey_tnua_makor_hatkana
      kinuy_mishari`,
  }),
};
