export function SessionEffects() {
  return null;
}
