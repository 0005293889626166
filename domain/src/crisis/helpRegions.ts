type HelpRegion = {
  emergencyNumber: string;
  /** `name` is the operator's own and is not translated. */
  crisisLine?: { name: string; number: string };
};

/** By ISO 3166-1 code. Keep the table in docs/crisis-help.md in step. */
const HELP_REGIONS = {
  AR: { emergencyNumber: '911' },
  AT: { emergencyNumber: '112', crisisLine: { name: 'Telefonseelsorge', number: '142' } },
  AU: { emergencyNumber: '000', crisisLine: { name: 'Lifeline', number: '13 11 14' } },
  BE: { emergencyNumber: '112' },
  BG: { emergencyNumber: '112' },
  CA: { emergencyNumber: '911', crisisLine: { name: '9-8-8 Suicide Crisis Helpline', number: '988' } },
  CH: { emergencyNumber: '112', crisisLine: { name: 'Die Dargebotene Hand', number: '143' } },
  CL: { emergencyNumber: '131' },
  CO: { emergencyNumber: '123' },
  CR: { emergencyNumber: '911' },
  CY: { emergencyNumber: '112' },
  CZ: { emergencyNumber: '112' },
  DE: { emergencyNumber: '112', crisisLine: { name: 'TelefonSeelsorge', number: '0800 111 0 111' } },
  DK: { emergencyNumber: '112' },
  EC: { emergencyNumber: '911' },
  EE: { emergencyNumber: '112' },
  ES: { emergencyNumber: '112', crisisLine: { name: 'Línea 024', number: '024' } },
  FI: { emergencyNumber: '112' },
  FR: { emergencyNumber: '112', crisisLine: { name: 'Numéro national de prévention du suicide', number: '3114' } },
  GB: { emergencyNumber: '999', crisisLine: { name: 'Samaritans', number: '116 123' } },
  GR: { emergencyNumber: '112' },
  HR: { emergencyNumber: '112' },
  HU: { emergencyNumber: '112' },
  IE: { emergencyNumber: '112', crisisLine: { name: 'Samaritans', number: '116 123' } },
  IN: { emergencyNumber: '112', crisisLine: { name: 'Tele MANAS', number: '14416' } },
  IS: { emergencyNumber: '112' },
  IT: { emergencyNumber: '112' },
  LT: { emergencyNumber: '112' },
  LU: { emergencyNumber: '112' },
  LV: { emergencyNumber: '112' },
  MT: { emergencyNumber: '112' },
  MX: { emergencyNumber: '911', crisisLine: { name: 'Línea de la Vida', number: '800 911 2000' } },
  NL: { emergencyNumber: '112' },
  NO: { emergencyNumber: '112' },
  NZ: { emergencyNumber: '111', crisisLine: { name: 'Need to talk?', number: '1737' } },
  PL: { emergencyNumber: '112' },
  PT: { emergencyNumber: '112' },
  RO: { emergencyNumber: '112' },
  SE: { emergencyNumber: '112' },
  SI: { emergencyNumber: '112' },
  SK: { emergencyNumber: '112' },
  US: { emergencyNumber: '911', crisisLine: { name: '988 Suicide & Crisis Lifeline', number: '988' } },
  UY: { emergencyNumber: '911' },
  ZA: { emergencyNumber: '112', crisisLine: { name: 'SADAG', number: '0800 567 567' } }
} satisfies Record<string, HelpRegion>;

/** The CLDR code for an unknown region. It stands for every region that has no numbers here. */
export const OTHER_REGION_CODE = 'ZZ';

type ListedRegionCode = keyof typeof HELP_REGIONS;
export type HelpRegionCode = ListedRegionCode | typeof OTHER_REGION_CODE;

export const listHelpRegionCodes = () => Object.keys(HELP_REGIONS) as ListedRegionCode[];

export const resolveHelpRegionCode = (regionCode: string | null): HelpRegionCode =>
  listHelpRegionCodes().find((code) => code === regionCode?.toUpperCase()) ?? OTHER_REGION_CODE;

export const getHelpRegion = (regionCode: HelpRegionCode): HelpRegion | null =>
  regionCode === OTHER_REGION_CODE ? null : HELP_REGIONS[regionCode];
