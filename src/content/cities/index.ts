// From GeoNames (CC BY 4.0), by scripts/generate-cities.mjs.

/** `region, country|time zone` */
export { default as AREAS } from './areas.json';
/** `name|latitude|longitude|row of AREAS`, largest first. */
export { default as TOWNS } from './towns.json';
