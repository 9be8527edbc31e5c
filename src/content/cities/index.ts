// From GeoNames (CC BY 4.0), by scripts/generate-cities.mjs.

/** `region, country|time zone|abbreviations` */
export { default as AREAS } from './areas.json';
/**
 * `name|latitude|longitude|row of AREAS|other name|…`, largest first. The numbers
 * are in base 36, and positions in hundredths of a degree.
 */
export { default as TOWNS } from './towns.json';
