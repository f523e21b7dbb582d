function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as m:ss, with any number of minutes. Rounds before splitting: 299.6 is "5:00". */
export function formatMinutesAndSeconds(durationS: number): string {
  const totalSeconds = Math.round(durationS);
  return `${Math.floor(totalSeconds / 60)}:${padToTwoDigits(totalSeconds % 60)}`;
}

/** Formats as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(durationS: number): string {
  const totalSeconds = Math.round(durationS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = formatMinutesAndSeconds(totalSeconds % 3600);
  return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds.padStart(5, '0')}`;
}

/** Formats a total to the nearest minute: "43 min", "2 h 17 min", "3 h". */
export function formatHoursAndMinutes(durationS: number): string {
  const totalMinutes = Math.round(durationS / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
