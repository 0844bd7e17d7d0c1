/** Returns "1 place" or "3 places". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

export function formatDistance(distanceM) {
  const roundedM = Math.max(10, Math.round(distanceM / 10) * 10);
  return roundedM < 1000 ? `${roundedM}\u00A0m` : `${(distanceM / 1000).toFixed(1)}\u00A0km`;
}

/** Returns "45 min", "2 h" or "1 h 15 min". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatCoordinates({ lat, lon }) {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
