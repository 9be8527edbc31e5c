/**
 * The phone's time zone setting. Changing it leaves `Date` in the zone that the
 * process started in, as Hermes does (facebook/hermes#1751).
 */
export const zoneSetting = {
  name: process.env.TZ,
  reset() {
    zoneSetting.name = process.env.TZ;
  },
};
