const zoneFormats = {};

function offsetIn(timeZone, epochMs) {
  zoneFormats[timeZone] ??= new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const offset = zoneFormats[timeZone].format(epochMs).split('GMT')[1] || 'Z';
  return 0 - Date.parse(`1970-01-01T00:00${offset}`) / 60_000;
}

export const createFakeClock = timeZoneNow => ({
  now: () => Date.now(),
  utcOffsetMinutes: ms => offsetIn(timeZoneNow(), ms),
});
