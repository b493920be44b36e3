/** Returns "48 s", "6 min 02 s" or "1 h 05 min". */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const totalMinutes = Math.floor(totalSeconds / 60);
  if (totalMinutes === 0) {
    return `${totalSeconds} s`;
  }
  if (totalMinutes < 60) {
    return `${totalMinutes} min ${padToTwoDigits(totalSeconds % 60)} s`;
  }
  return `${Math.floor(totalMinutes / 60)} h ${padToTwoDigits(totalMinutes % 60)} min`;
}

/** Returns a duration in one unit: "48 s", "6 min" or "2.5 h". */
export function formatRoundedDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const totalMinutes = Math.round(durationSec / 60);
  if (totalSeconds < 60) {
    return `${totalSeconds} s`;
  }
  return totalMinutes < 100 ? `${totalMinutes} min` : `${(totalMinutes / 60).toFixed(1)} h`;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
