const en = {
  title: 'Privacy notice',
  sections: [
    {
      heading: 'Who is responsible',
      body: '{{tradeName}} is the controller of your personal data under the Personal Data Protection Law no. 6698 (KVKK). Our address and contact details are under Contact. This notice is for your information; it asks for no consent.',
    },
    {
      heading: 'What we collect, and how',
      body: 'What you enter in the app: your display name, email or phone, delivery addresses, orders, returns and, for a refund, your IBAN; your spots, photos, likes, favourites, restock alerts, reports and blocks. What is recorded automatically as you use it: your language, points and coupons, payment results, notifications and whether you read them, each change of your notification choices, when you signed in and last used the app, and your phone’s platform and push address. Your IP address is used to limit abuse.\n\nCard details pass through our server to iyzico and are never stored. Your location stays on your phone, unless you use it as the pin of a spot. Location data is removed from your photos.',
    },
    {
      heading: 'Why, and on what legal basis',
      body: 'To run your account, deliver your orders and keep your points: performance of a contract (article 5/2-c). To keep sales records: legal obligation (5/2-ç). To prevent abuse and moderate spots: legitimate interest (5/2-f). Notifications about products, discounts and campaigns are sent only with your consent (5/1), which you give by turning them on, and you can turn them off at any time.',
    },
    {
      heading: 'Who receives it',
      body: 'The carrier receives your name, phone and address. iyzico receives your order, name, delivery address, email, phone and IP address when you pay by card. Our hosting, email and SMS providers process data for us, and authorities receive it where the law requires. Your approved spots and their photos are public, and are shown with your display name.\n\nNotifications, which can include an order or tracking number, go through Apple or Google. The map is loaded from Mapbox, which sees your IP address and the area on your screen. These companies operate abroad.',
    },
    {
      heading: 'How long we keep it',
      body: 'Until you delete your account, which removes your personal data within {{maxDeletionDays}} days. Notifications are deleted after {{inboxRetentionDays}} days, and a sign-in after {{maxSessionIdleDays}} days without use.\n\nAs the law requires, orders are kept after your account is deleted, without your name, phone or street address. An IBAN stays until the refund that we owe you is paid. Backups hold deleted data until they are replaced.',
    },
    {
      heading: 'Your rights',
      body: 'Under article 11 you may ask whether and why your data is processed and who received it; have it corrected or deleted, and have its recipients told; object to a result reached only by automated analysis; and claim compensation for unlawful processing.\n\nIn Profile you can download your data, correct it or delete your account. For anything else, write to us; we answer free of charge within 30 days.',
    },
  ],
};

const tr: typeof en = {
  title: 'Aydınlatma metni',
  sections: [
    {
      heading: 'Veri sorumlusu',
      body: '6698 sayılı Kişisel Verilerin Korunması Kanunu (KVKK) kapsamında veri sorumlusu: {{tradeName}}\n\nAdresimiz ve iletişim bilgilerimiz İletişim sayfasında. Bu metin seni bilgilendirir; onayını istemez.',
    },
    {
      heading: 'Hangi verileri, nasıl topluyoruz',
      body: 'Uygulamaya girdiklerin: görünen adın, e-postan ya da telefonun, teslimat adreslerin, siparişlerin, iadelerin ve para iadesi için IBAN’ın; spotların, fotoğrafların, beğenilerin, favorilerin, stok alarmların, şikâyetlerin ve engellediklerin. Kullanırken otomatik olarak kaydedilenler: dilin, puanların ve kuponların, ödeme sonuçların, bildirimlerin ve okunup okunmadıkları, bildirim tercihlerindeki her değişiklik, giriş yaptığın ve uygulamayı son kullandığın zaman, telefonunun işletim sistemi ve bildirim adresi. IP adresin kötüye kullanımı sınırlamak için kullanılır.\n\nKart bilgilerin sunucumuz üzerinden iyzico’ya iletilir ve hiçbir zaman saklanmaz. Konumun, bir spotun iğnesi olarak kullanmadıkça telefonunda kalır. Fotoğraflarındaki konum bilgisi silinir.',
    },
    {
      heading: 'Amaçlar ve hukuki sebepler',
      body: 'Hesabını yönetmek, siparişlerini teslim etmek ve puanlarını tutmak için: sözleşmenin ifası (madde 5/2-c). Satış kayıtlarını saklamak için: hukuki yükümlülük (5/2-ç). Kötüye kullanımı önlemek ve spotları denetlemek için: meşru menfaat (5/2-f). Ürün, indirim ve kampanya bildirimleri yalnızca sen açarsan, açık rızanla (5/1) gönderilir; istediğin an kapatabilirsin.',
    },
    {
      heading: 'Kimlere aktarılıyor',
      body: 'Kargo firması adını, telefonunu ve adresini alır. Kartla ödediğinde iyzico siparişini, adını, teslimat adresini, e-postanı, telefonunu ve IP adresini alır. Barındırma, e-posta ve SMS sağlayıcılarımız verileri bizim adımıza işler. Kanun gerektirdiğinde verilerin yetkili kurumlarla paylaşılır. Onaylanan spotların ve fotoğrafları herkese açıktır ve görünen adınla gösterilir.\n\nSipariş ya da takip numarası içerebilen bildirimler Apple ya da Google üzerinden iletilir. Harita Mapbox’tan yüklenir; Mapbox IP adresini ve ekranındaki bölgeyi görür. Bu şirketler yurt dışındadır.',
    },
    {
      heading: 'Ne kadar saklıyoruz',
      body: 'Hesabını silene kadar. Sildiğinde kişisel verilerin en geç {{maxDeletionDays}} gün içinde kaldırılır. Bildirimler {{inboxRetentionDays}} gün sonra, kullanılmayan oturumlar {{maxSessionIdleDays}} gün sonra silinir.\n\nSiparişler, hesabın silindikten sonra da kanun gereği; adın, telefonun ve açık adresin olmadan saklanır. IBAN’ın, sana borçlu olduğumuz iade ödenene kadar kalır. Silinen veriler, yedekler yenilenene kadar yedeklerde durur.',
    },
    {
      heading: 'Hakların',
      body: 'Kanunun 11. maddesine göre verilerinin işlenip işlenmediğini, amacını ve kimlere aktarıldığını öğrenebilir; düzeltilmesini, silinmesini ve bunun alıcılara bildirilmesini isteyebilir; yalnızca otomatik analizle varılan bir sonuca itiraz edebilir; hukuka aykırı işleme nedeniyle zararının giderilmesini talep edebilirsin.\n\nProfil’den verilerini indirebilir, düzeltebilir ya da hesabını silebilirsin. Diğer talepler için bize yaz; 30 gün içinde ücretsiz yanıtlarız.',
    },
  ],
};

export const privacyNotice = { en, tr };
