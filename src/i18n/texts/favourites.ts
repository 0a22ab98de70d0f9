const en = {
  title: 'Favourites',
  add: 'Add to favourites',
  remove: 'Remove from favourites',
  tabs: { products: 'Products', spots: 'Spots', alerts: 'Alerts' },
  noProductsTitle: 'No saved products',
  noProductsBody: 'Tap the heart on a product to keep it here.',
  noSpotsTitle: 'No saved spots',
  noSpotsBody: 'Tap the heart on a spot you want to ride.',
  openMap: 'Open the map',
  noAlertsTitle: 'No restock alerts',
  noAlertsBody: 'When your size is sold out, tap “Tell me when it is back”.',
  waiting: 'Waiting for stock',
  requestAlert: 'Tell me when it is back',
  cancelAlert: 'Cancel the alert',
  alertSaved: "We'll tell you once, when it is back",
  alertCancelled: 'Alert cancelled',
  enableTopicTitle: 'Turn on product notifications?',
  enableTopicBody:
    'Restock alerts arrive as product notifications, along with news of new products. You can turn them off in Notifications.',
  enableTopic: 'Turn on',
  topicOffTitle: 'Product notifications are off',
  topicOffBody: 'Turn them on, or these alerts will not reach you.',
  errors: {
    favourite_limit_reached: 'This list holds {{maxCount}} items. Remove one to add another.',
    variant_in_stock: 'Good news: it is already back in stock.',
  },
};

const tr: typeof en = {
  title: 'Favorilerim',
  add: 'Favorilere ekle',
  remove: 'Favorilerden çıkar',
  tabs: { products: 'Ürünler', spots: 'Spotlar', alerts: 'Alarmlar' },
  noProductsTitle: 'Favori ürünün yok',
  noProductsBody: 'Beğendiğin üründeki kalbe dokun, burada dursun.',
  noSpotsTitle: 'Favori spotun yok',
  noSpotsBody: 'Kaymak istediğin spottaki kalbe dokun.',
  openMap: 'Haritayı aç',
  noAlertsTitle: 'Stok alarmın yok',
  noAlertsBody: 'Aradığın ölçü tükendiyse “Gelince haber ver”e dokun.',
  waiting: 'Stok bekleniyor',
  requestAlert: 'Gelince haber ver',
  cancelAlert: 'Alarmı kaldır',
  alertSaved: 'Stoğa girince bir kez haber vereceğiz',
  alertCancelled: 'Alarm kaldırıldı',
  enableTopicTitle: 'Ürün bildirimleri açılsın mı?',
  enableTopicBody:
    'Stok alarmları, yeni ürün haberleriyle birlikte ürün bildirimi olarak gelir. İstediğinde Bildirimler’den kapatabilirsin.',
  enableTopic: 'Aç',
  topicOffTitle: 'Ürün bildirimlerin kapalı',
  topicOffBody: 'Açmazsan bu alarmlar sana ulaşmaz.',
  errors: {
    favourite_limit_reached: 'Bu listeye en fazla {{maxCount}} kayıt sığar. Yenisi için birini çıkar.',
    variant_in_stock: 'İyi haber: ürün şu an stokta.',
  },
};

export const favourites = { en, tr };
