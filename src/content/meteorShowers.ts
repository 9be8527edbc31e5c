type MeteorShower = readonly [
  name: string,
  /** The Sun's longitude at the peak, in degrees for the J2000 equinox. */
  solarLongitude: number,
  /** `MM-DD` */
  activeFrom: string,
  activeTo: string,
  /** Zenithal hourly rate: meteors an hour under a perfect sky. */
  zhr: number,
];

/** Figures from the International Meteor Organization's 2026 calendar. */
export const METEOR_SHOWERS: readonly MeteorShower[] = [
  ['Quadrantids', 283.15, '12-28', '01-12', 80],
  ['Lyrids', 32.32, '04-14', '04-30', 18],
  ['Eta Aquariids', 45.5, '04-19', '05-28', 50],
  ['Southern Delta Aquariids', 128, '07-12', '08-23', 25],
  ['Perseids', 140, '07-17', '08-24', 100],
  ['Draconids', 195.4, '10-06', '10-10', 5],
  ['Orionids', 208, '10-02', '11-07', 20],
  ['Southern Taurids', 223, '09-20', '11-20', 7],
  ['Northern Taurids', 230, '10-20', '12-10', 5],
  ['Leonids', 235.27, '11-06', '11-30', 15],
  ['Geminids', 262.2, '12-04', '12-20', 150],
  ['Ursids', 270.7, '12-17', '12-26', 10],
];
