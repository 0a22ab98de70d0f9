const MAX_LUMINANCE = 63;

/** Reads the average luminance, which a ThumbHash stores in the low 6 bits of its first byte. */
export function isLightImage(thumbHash: string | null | undefined): boolean {
  if (!thumbHash) return false;
  return (atob(thumbHash).charCodeAt(0) & MAX_LUMINANCE) > MAX_LUMINANCE / 2;
}
