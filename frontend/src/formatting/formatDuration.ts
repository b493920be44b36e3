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

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
