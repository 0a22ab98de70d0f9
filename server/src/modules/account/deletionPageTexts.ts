import { SHOP_RULES } from '../../lib/shopRules.ts';

const en = {
  title: 'Delete your Rampa account',
  introduction: 'You can also do this in the app, under Profile. Deletion cannot be undone.',
  deletedHeading: 'What is deleted',
  deletedData:
    'Your name, email, phone and addresses; your points and coupons; your spots and their photos; your likes, favourites and notifications. Every device is signed out at once.',
  keptHeading: 'What is kept',
  keptData: `Your orders, as the law requires, without your name, phone or street address. If an order or refund is still open, deletion waits for it, for ${SHOP_RULES.maxDeletionDays} days at most.`,
  recipientLabel: 'Email or mobile number of the account',
  sendCode: 'Send code',
  codeTitle: 'Enter the code',
  codeSentTo: `We sent a 6-digit code, valid for ${SHOP_RULES.codeLifetimeMinutes} minutes, to`,
  codeLabel: 'Code',
  confirm: 'Delete my account for good',
  startAgain: 'Start again',
  results: {
    deleted: { title: 'Your account is deleted', body: 'Thanks for skating with us.' },
    pending: {
      title: 'Your account will be deleted',
      body: `Every device is signed out. We delete your data once your open order or refund is complete, within ${SHOP_RULES.maxDeletionDays} days, and let you know.`,
    },
    not_found: { title: 'No account found', body: 'No Rampa account uses this email or number.' },
  },
  invalidRecipient: 'Enter an email address or a mobile number such as 0532 000 00 00.',
  invalidCode: 'Enter the 6 digits of the code.',
  unknownError: 'That did not work. Start again.',
  errors: new Map([
    ['phone_sign_in_unavailable', 'We cannot send SMS. Use the email of your account.'],
    ['code_requested_too_soon', 'We have just sent a code. Try again in a minute.'],
    ['rate_limited', 'Too many codes were requested. Try again in an hour.'],
    ['code_delivery_failed', 'We could not send the code. Try again shortly.'],
    ['code_incorrect', 'That code is not right. Check it and try again.'],
    ['code_expired', 'That code has expired. Start again for a new one.'],
    ['too_many_attempts', 'Too many attempts. Start again for a new code.'],
    ['last_staff', 'You are the only staff member. Add another one in the app first.'],
  ]),
};

const tr: typeof en = {
  title: 'Rampa hesabını sil',
  introduction: 'Bunu uygulamada Profil sekmesinden de yapabilirsin. Silme işlemi geri alınamaz.',
  deletedHeading: 'Neler silinir',
  deletedData:
    'Adın, e-postan, telefonun ve adreslerin; puanların ve kuponların; spotların ve fotoğrafları; beğenilerin, favorilerin ve bildirimlerin. Tüm cihazlarda oturumun hemen kapanır.',
  keptHeading: 'Neler saklanır',
  keptData: `Siparişlerin, yasa gereği; adın, telefonun ve açık adresin olmadan. Süren bir siparişin ya da iaden varsa silme işlemi en fazla ${SHOP_RULES.maxDeletionDays} gün onu bekler.`,
  recipientLabel: 'Hesabın e-postası ya da cep telefonu',
  sendCode: 'Kod gönder',
  codeTitle: 'Kodu gir',
  codeSentTo: `${SHOP_RULES.codeLifetimeMinutes} dakika geçerli, 6 haneli bir kod gönderdik:`,
  codeLabel: 'Kod',
  confirm: 'Hesabımı kalıcı olarak sil',
  startAgain: 'Baştan başla',
  results: {
    deleted: { title: 'Hesabın silindi', body: 'Bizimle kaydığın için teşekkürler.' },
    pending: {
      title: 'Hesabın silinecek',
      body: `Tüm cihazlarda oturumun kapandı. Süren siparişin ya da iaden tamamlanınca, en geç ${SHOP_RULES.maxDeletionDays} gün içinde verilerini silip sana haber vereceğiz.`,
    },
    not_found: { title: 'Hesap bulunamadı', body: 'Bu e-postayı ya da numarayı kullanan bir Rampa hesabı yok.' },
  },
  invalidRecipient: 'Bir e-posta adresi ya da 0532 000 00 00 gibi bir cep telefonu gir.',
  invalidCode: 'Kodun 6 hanesini gir.',
  unknownError: 'İşlem tamamlanamadı. Baştan başla.',
  errors: new Map([
    ['phone_sign_in_unavailable', 'SMS gönderemiyoruz. Hesabının e-postasını kullan.'],
    ['code_requested_too_soon', 'Az önce bir kod gönderdik. Bir dakika sonra tekrar dene.'],
    ['rate_limited', 'Çok fazla kod istendi. Bir saat sonra tekrar dene.'],
    ['code_delivery_failed', 'Kodu gönderemedik. Birazdan tekrar dene.'],
    ['code_incorrect', 'Kod doğru değil. Kontrol edip tekrar dene.'],
    ['code_expired', 'Kodun süresi dolmuş. Yeni kod için baştan başla.'],
    ['too_many_attempts', 'Çok fazla deneme yaptın. Yeni kod için baştan başla.'],
    ['last_staff', 'Ekipteki tek kişi sensin. Önce uygulamadan ekibe birini ekle.'],
  ]),
};

export const DELETION_PAGE_TEXTS = { tr, en };
