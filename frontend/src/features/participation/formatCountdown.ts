/** Returns "4:05", or "3 h" or "6 days" for homework whose deadline is further away. */
export function formatCountdown(totalSeconds: number): string {
  const totalMinutes = Math.floor(totalSeconds / 60);
  const totalHours = Math.floor(totalMinutes / 60);
  if (totalHours < 2) {
    return `${totalMinutes}:${String(totalSeconds % 60).padStart(2, '0')}`;
  }
  return totalHours < 48 ? `${totalHours} h` : `${Math.floor(totalHours / 24)} days`;
}
