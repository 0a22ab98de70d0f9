const en = {
  library: 'Library',
  camera: 'Camera',
  takePhoto: 'Take photo',
  cameraFailed: "The camera isn't working right now",
  cover: 'Cover',
  photoNumber: 'Photo {{number}}',
  uploading: 'Uploading photo {{number}}',
  retryUpload: 'Upload photo {{number}} again',
  removePhoto: 'Remove photo {{number}}',
  moveEarlier: 'Move photo {{number}} earlier',
  notUploaded: 'Wait for the photos to upload, or remove the ones that failed.',
  denied: { camera: 'Camera access is off', library: 'Photo library access is off' },
  deniedHint: 'Allow it in settings to add photos.',
  errors: {
    file_too_large: 'The file is too large.',
    image_too_many_pixels: 'The photo is too large.',
    unsupported_media_type: "This file type isn't supported.",
    image_unreadable: "This photo couldn't be read.",
    storage_unavailable: "Files can't be saved right now.",
    media_not_found: 'An upload has expired. Upload it again.',
  },
};

const tr: typeof en = {
  library: 'Galeri',
  camera: 'Kamera',
  takePhoto: 'Fotoğraf çek',
  cameraFailed: 'Kamera şu an çalışmıyor',
  cover: 'Kapak',
  photoNumber: '{{number}}. fotoğraf',
  uploading: '{{number}}. fotoğraf yükleniyor',
  retryUpload: '{{number}}. fotoğrafı yeniden yükle',
  removePhoto: '{{number}}. fotoğrafı kaldır',
  moveEarlier: '{{number}}. fotoğrafı öne al',
  notUploaded: 'Fotoğrafların yüklenmesini bekle ya da yüklenemeyenleri kaldır.',
  denied: { camera: 'Kamera izni kapalı', library: 'Galeri izni kapalı' },
  deniedHint: 'Fotoğraf eklemek için ayarlardan izin ver.',
  errors: {
    file_too_large: 'Dosya çok büyük.',
    image_too_many_pixels: 'Fotoğraf çok büyük.',
    unsupported_media_type: 'Bu dosya türü desteklenmiyor.',
    image_unreadable: 'Bu fotoğraf okunamadı.',
    storage_unavailable: 'Dosyalar şu an kaydedilemiyor.',
    media_not_found: 'Bir yüklemenin süresi dolmuş. Yeniden yükle.',
  },
};

export const media = { en, tr };
