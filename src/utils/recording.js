export const MAX_RECORDING_SEC = 600;
export const METER_BAR_COUNT = 28;

// Room noise is below this level, and speech at arm's length is between it and the ceiling.
const METER_FLOOR_DB = -55;
const METER_CEILING_DB = -10;

/** Maps a level in dBFS to a bar height from 0 to 1. */
export function toMeterLevel(levelDb) {
  const level = (levelDb - METER_FLOOR_DB) / (METER_CEILING_DB - METER_FLOOR_DB);
  return Math.min(Math.max(level, 0), 1);
}

/** The recorder overshoots the limit by up to one polling interval, which the API would refuse. */
export function toRecordingDurationSec(durationMs) {
  return Math.min(Math.max(Math.round(durationMs / 1000), 1), MAX_RECORDING_SEC);
}
