import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

const getSystemTimeZone = () => getCalendars()[0].timeZone;
const launchTimeZone = getSystemTimeZone();

/** Hermes caches the zone in which it started, so only a reload makes Date use a new one. */
export const timeZone = {
  isStale: () => getSystemTimeZone() !== launchTimeZone,
  reloadApp: () => reloadAppAsync('The time zone changed'),
};
