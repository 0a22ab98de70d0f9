import { useTranslation } from 'react-i18next';
import { useOwnSpotsQuery } from '../../../api/spots';
import { Notice } from '../../../components/Notice';
import { getImageIds, type PhotoItem } from '../../../lib/photoItems';

/** A draft outlives a submission whose response was lost. A spot with one of its photos shows that it arrived. */
export function DraftNotice({ photos, onStartOver }: { photos: PhotoItem[]; onStartOver: () => void }) {
  const { t } = useTranslation();
  const ownSpots = useOwnSpotsQuery().data?.pages.flatMap((page) => page.items) ?? [];
  const imageIds = getImageIds(photos);
  const sentSpot = ownSpots.find((spot) => spot.photoIds.some((id) => imageIds.includes(id)));
  const action = { label: t('spots.form.startOver'), onPress: onStartOver };

  if (!sentSpot) {
    return <Notice tone="info" icon="document-text-outline" title={t('spots.form.draftRestored')} action={action} />;
  }
  return (
    <Notice
      tone="success"
      title={t('spots.form.draftSentTitle', { name: sentSpot.name })}
      message={t('spots.form.draftSentBody')}
      action={action}
    />
  );
}
