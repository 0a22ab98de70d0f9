export interface UploadedImage {
  id: string;
  url: string;
  placeholder?: string;
}

/** A photo of a form, as plain data that a draft can store. A photo without `image` still has to be uploaded. */
export interface PhotoItem {
  key: string;
  localUri?: string;
  image?: UploadedImage;
}

export const toPhotoItems = (images: UploadedImage[]): PhotoItem[] => images.map((image) => ({ key: image.id, image }));

export const arePhotosUploaded = (photos: PhotoItem[]) => photos.every((photo) => photo.image);

export const getImageIds = (photos: PhotoItem[]) => photos.flatMap((photo) => photo.image?.id ?? []);
