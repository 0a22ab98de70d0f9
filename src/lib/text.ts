/** Lowercases and removes diacritics, so that "izmir" matches "İZMİR" and "zimpara" matches "Zımpara". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i')
    .toLowerCase()
    .trim();
}

export const extractDigits = (text: string) => text.replace(/\D/g, '');
