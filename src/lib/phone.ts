/** Formats "+905320000000" as "0532 000 00 00"; any other text is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, '0$1 $2 $3 $4');
}
