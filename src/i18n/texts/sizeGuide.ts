const en = {
  title: 'Size guide',
  helpMeChoose: 'Help me choose',
  deckWidthMils: {
    hint: 'Choose by the rider’s EU shoe size. A narrow deck flips more easily; a wide one feels steadier.',
    rows: [
      { size: '6.5–6.75"', use: 'Shoe size up to 29\nUp to age 5' },
      { size: '7.0–7.25"', use: 'Shoe size 30–34\nAges 6–8' },
      { size: '7.25–7.75"', use: 'Shoe size 35–38\nAges 9–12' },
      { size: '7.75–8.25"', use: 'Shoe size 39–42' },
      { size: '8.25–8.5"', use: 'Shoe size 43 and up' },
    ],
  },
  axleWidthMils: {
    hint: 'The axle should be about as wide as the deck: within a quarter of an inch.',
    rows: [
      { size: '7.0"', use: 'Decks of 6.75–7.25"' },
      { size: '7.6"', use: 'Decks of 7.35–7.85"' },
      { size: '8.0"', use: 'Decks of 7.75–8.25"' },
      { size: '8.25"', use: 'Decks of 8.0–8.5"' },
      { size: '8.5"', use: 'Decks of 8.25–8.75"' },
      { size: '8.75"', use: 'Decks of 8.5–9.0"' },
    ],
  },
  wheelDiameterMm: {
    hint: 'Small wheels are light and quick; large ones keep their speed.',
    rows: [
      { size: '50–53 mm', use: 'Flip tricks and ledges' },
      { size: '54–56 mm', use: 'Both street and park' },
      { size: '57–59 mm', use: 'Ramps and rough ground; add 1/8" risers' },
      { size: '60 mm +', use: 'Bowls and cruising; add risers of 1/4" or more' },
    ],
  },
  wheelHardnessA: {
    hint: 'A higher number is harder. Soft wheels grip and absorb bumps; hard ones slide.',
    rows: [
      { size: '77–87A', use: 'Cruising and broken pavement' },
      { size: '88–95A', use: 'Rough streets' },
      { size: '96–100A', use: 'All-round, and beginners on smooth ground' },
      { size: '101A +', use: 'Smooth parks and marble' },
    ],
  },
  gripWidthMils: {
    hint: 'The sheet must be at least as wide as the deck. You trim the rest.',
    rows: [
      { size: '9"', use: 'Decks up to 9"' },
      { size: '10–11"', use: 'Wider decks' },
    ],
  },
  boltLengthMils: {
    hint: 'The thicker the riser, the longer the bolt.',
    rows: [
      { size: '7/8–1"', use: 'No risers' },
      { size: '1-1/8"', use: 'With 1/8" (3 mm) risers' },
      { size: '1-1/4"', use: 'With 1/4" (6 mm) risers' },
      { size: '1-1/2" +', use: 'With thicker risers' },
    ],
  },
  riserHeightMils: {
    hint: 'Risers keep large wheels from touching the deck in a turn.',
    rows: [
      { size: '1/8" (3 mm)', use: 'Wheels of 57–59 mm' },
      { size: '1/4" (6 mm)', use: 'Wheels of 60 mm and up' },
    ],
  },
};

const tr: typeof en = {
  title: 'Ölçü rehberi',
  helpMeChoose: 'Seçmeme yardım et',
  deckWidthMils: {
    hint: 'Kayacak kişinin ayak numarasına göre seç. Dar tahta daha kolay döner, geniş tahta daha dengelidir.',
    rows: [
      { size: '6.5–6.75"', use: '29 numara ve altı\n5 yaşa kadar' },
      { size: '7.0–7.25"', use: '30–34 numara\n6–8 yaş' },
      { size: '7.25–7.75"', use: '35–38 numara\n9–12 yaş' },
      { size: '7.75–8.25"', use: '39–42 numara' },
      { size: '8.25–8.5"', use: '43 numara ve üzeri' },
    ],
  },
  axleWidthMils: {
    hint: 'Tekerlerin takıldığı aks, tahtayla hemen hemen aynı genişlikte olmalı: fark çeyrek inçi geçmesin.',
    rows: [
      { size: '7.0"', use: '6.75–7.25" tahtalar' },
      { size: '7.6"', use: '7.35–7.85" tahtalar' },
      { size: '8.0"', use: '7.75–8.25" tahtalar' },
      { size: '8.25"', use: '8.0–8.5" tahtalar' },
      { size: '8.5"', use: '8.25–8.75" tahtalar' },
      { size: '8.75"', use: '8.5–9.0" tahtalar' },
    ],
  },
  wheelDiameterMm: {
    hint: 'Küçük teker hafif ve çeviktir, büyük teker hızını korur.',
    rows: [
      { size: '50–53 mm', use: 'Flip hareketleri ve banklar' },
      { size: '54–56 mm', use: 'Hem sokak hem park' },
      { size: '57–59 mm', use: 'Rampa ve bozuk zemin; 1/8" yükseltici ekle' },
      { size: '60 mm +', use: 'Bowl ve gezinti; en az 1/4" yükseltici ekle' },
    ],
  },
  wheelHardnessA: {
    hint: 'Sayı büyüdükçe teker sertleşir. Yumuşak teker tutunur ve sarsmaz, sert teker kayar.',
    rows: [
      { size: '77–87A', use: 'Gezinti ve bozuk kaldırım' },
      { size: '88–95A', use: 'Pürüzlü sokaklar' },
      { size: '96–100A', use: 'Genel kullanım, düz zeminde başlangıç' },
      { size: '101A +', use: 'Pürüzsüz park ve mermer' },
    ],
  },
  gripWidthMils: {
    hint: 'Zımpara en az tahta kadar geniş olmalı. Artanı kesersin.',
    rows: [
      { size: '9"', use: '9" ve daha dar tahtalar' },
      { size: '10–11"', use: 'Daha geniş tahtalar' },
    ],
  },
  boltLengthMils: {
    hint: 'Yükseltici kalınlaştıkça vida uzar.',
    rows: [
      { size: '7/8–1"', use: 'Yükselticisiz' },
      { size: '1-1/8"', use: '1/8" (3 mm) yükselticiyle' },
      { size: '1-1/4"', use: '1/4" (6 mm) yükselticiyle' },
      { size: '1-1/2" +', use: 'Daha kalın yükselticiyle' },
    ],
  },
  riserHeightMils: {
    hint: 'Yükseltici, büyük tekerlerin dönüşte tahtaya sürtmesini önler.',
    rows: [
      { size: '1/8" (3 mm)', use: '57–59 mm tekerler' },
      { size: '1/4" (6 mm)', use: '60 mm ve üzeri tekerler' },
    ],
  },
};

export const sizeGuide = { en, tr };
