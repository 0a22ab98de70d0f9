import type { Language, LocalizedText } from '../../lib/language.ts';
import type { CodePurpose } from './codeHashes.ts';

// With the code, each headline stays under 60 characters and so fits one UCS-2 SMS part.
const HEADLINES: Record<CodePurpose, LocalizedText> = {
  signIn: { tr: 'Rampa giriş kodun', en: 'Your Rampa sign-in code' },
  addIdentifier: { tr: 'Rampa doğrulama kodun', en: 'Your Rampa verification code' },
  reauthenticate: {
    tr: 'Rampa giriş bilgilerini değiştirme kodun',
    en: 'Your code to change your Rampa sign-in details',
  },
  deleteAccount: { tr: 'Rampa hesabını silme kodun', en: 'Your code to delete your Rampa account' },
};

export function createCodeMessage(purpose: CodePurpose, language: Language, code: string, validMinuteCount: number) {
  const details: LocalizedText = {
    tr: `Kod ${validMinuteCount} dakika geçerli. Kimseyle paylaşma. Kodu sen istemediysen bir şey yapmana gerek yok.`,
    en: `The code is valid for ${validMinuteCount} minutes. Do not share it. If you did not ask for it, ignore this email.`,
  };
  return { summary: `${HEADLINES[purpose][language]}: ${code}`, details: details[language] };
}
