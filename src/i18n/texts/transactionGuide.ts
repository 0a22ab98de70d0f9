const en = {
  title: 'Transaction guide',
  stepsHeading: 'Placing an order',
  steps: [
    'Choose a product and its size, and add it to your cart.',
    'In the cart, check the quantities and apply a coupon if you have one.',
    'Sign in with the code that we send you.',
    'Choose a delivery address and a payment method.',
    'Read and accept the pre-information form and the distance sales contract, then place the order.',
    "If you pay by card, confirm the payment on your bank's page.",
  ],
  sections: [
    {
      heading: 'Correcting a mistake',
      body: 'Until you place the order, you can go back and change anything; the total with every charge is shown first. Afterwards you can cancel it under Orders until it ships.',
    },
    {
      heading: 'Payment',
      body: 'Prices include VAT. Checkout lists the methods on offer. Cards are verified with 3D Secure through iyzico. A bank transfer must arrive within {{transferPaymentHours}} hours, with the order reference, or the order is cancelled. Cash on delivery has a fee, which is shown beside it.',
    },
    {
      heading: 'Delivery',
      body: 'We deliver within Türkiye, in {{maxDeliveryDays}} days at the latest. Once your order ships, you can track it under Orders.',
    },
    {
      heading: 'Returns',
      body: 'You can withdraw within {{returnWindowDays}} days of delivery without giving a reason, except for personalised goods and opened hygiene goods. Request the return from the order, then send the parcel within {{returnShippingDays}} days, free of charge, as the order explains. Card payments are refunded to the card, and other payments to your IBAN.',
    },
    {
      heading: 'Your contract',
      body: 'We store the form and contract that you accepted with your order, where you can read them until you delete your account, and confirm the order by email or SMS. The privacy notice explains how your data is used.',
    },
    {
      heading: 'Complaints',
      body: 'Please contact us first. You can also apply to the consumer arbitration committee or, after mediation, the consumer court where you live.',
    },
  ],
};

const tr: typeof en = {
  title: 'İşlem rehberi',
  stepsHeading: 'Sipariş vermek',
  steps: [
    'Ürünü ve ölçüsünü seçip sepete ekle.',
    'Sepette adetleri kontrol et, varsa kuponunu uygula.',
    'Gönderdiğimiz kodla giriş yap.',
    'Teslimat adresini ve ödeme yöntemini seç.',
    'Ön bilgilendirme formunu ve mesafeli satış sözleşmesini okuyup onayla, ardından siparişi ver.',
    'Kartla ödüyorsan bankanın sayfasında ödemeyi onayla.',
  ],
  sections: [
    {
      heading: 'Bir hatayı düzeltmek',
      body: 'Siparişi verene kadar geri dönüp her şeyi değiştirebilirsin; tüm ücretlerle birlikte toplam tutar önceden gösterilir. Sonrasında, kargoya verilene kadar Siparişlerim’den iptal edebilirsin.',
    },
    {
      heading: 'Ödeme',
      body: 'Fiyatlara KDV dahildir. Sunulan yöntemler ödeme adımında listelenir. Kartlar iyzico üzerinden 3D Secure ile doğrulanır. Havale ya da EFT, sipariş numarasıyla birlikte {{transferPaymentHours}} saat içinde ulaşmazsa sipariş iptal edilir. Kapıda ödemenin ücreti seçeneğin yanında yazar.',
    },
    {
      heading: 'Teslimat',
      body: 'Türkiye içine, en geç {{maxDeliveryDays}} günde teslim ediyoruz. Siparişin kargoya verilince Siparişlerim’den takip edebilirsin.',
    },
    {
      heading: 'İade',
      body: 'Teslimattan sonraki {{returnWindowDays}} gün içinde gerekçe göstermeden cayabilirsin; kişiye özel ürünler ve ambalajı açılmış hijyen ürünleri bunun dışındadır. İade talebini siparişin içinden oluştur, ardından paketi orada yazdığı şekilde {{returnShippingDays}} gün içinde ücretsiz gönder. Kartla yapılan ödemeler karta, diğerleri IBAN’ına iade edilir.',
    },
    {
      heading: 'Sözleşmen',
      body: 'Onayladığın formu ve sözleşmeyi siparişinle birlikte saklarız; hesabını silene kadar oradan okuyabilirsin. Siparişini e-posta ya da SMS ile teyit ederiz. Verilerinin nasıl kullanıldığı aydınlatma metninde yazar.',
    },
    {
      heading: 'Şikâyetler',
      body: 'Lütfen önce bize ulaş. Yerleşim yerindeki tüketici hakem heyetine ya da arabuluculuğun ardından tüketici mahkemesine de başvurabilirsin.',
    },
  ],
};

export const transactionGuide = { en, tr };
