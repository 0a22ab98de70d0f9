import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldFrame } from '../../components/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../constants/theme';
import { getErrorMessage } from '../../i18n/errorMessages';
import { ApiError } from '../../lib/ApiError';
import type { VideoUpload } from './useVideoUpload';
import { VideoPicker } from './VideoPicker';

const FILE_REFUSAL_STATUSES = [400, 413, 415];

const isFileRefusal = (error: Error) => error instanceof ApiError && FILE_REFUSAL_STATUSES.includes(error.status);

/** Keeps the screen on while it is mounted, because locking the phone suspends the app and ends the upload. */
function UploadProgress({ progress, label }: { progress: number; label: string }) {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <ProgressBar progress={progress} accent="accentBlue" label={label} />
      <AppText variant="caption" color="textMuted" style={styles.hint}>
        {t('staffVideos.keepOpen')}
      </AppText>
    </>
  );
}

function UploadCard({ upload: { asset, mediaId, progress, cancelUpload } }: { upload: VideoUpload }) {
  const { t } = useTranslation();
  const progressText =
    progress < 1 ? t('staffVideos.uploading', { percent: Math.floor(progress * 100) }) : t('staffVideos.checking');

  return (
    <Card style={styles.card}>
      <ListRow
        icon={mediaId ? 'checkmark' : 'cloud-upload'}
        accent={mediaId ? 'accentLime' : 'accentBlue'}
        title={mediaId ? t('staffVideos.uploaded') : progressText}
        subtitle={asset?.fileName ?? undefined}
        trailing={
          <IconButton
            icon="close"
            variant="raised"
            label={t(mediaId ? 'common.remove' : 'common.cancel')}
            onPress={cancelUpload}
          />
        }
      />
      {!mediaId && <UploadProgress progress={progress} label={progressText} />}
    </Card>
  );
}

export function VideoUploadField({ upload, fieldError }: { upload: VideoUpload; fieldError?: string }) {
  const { t } = useTranslation();
  const { asset, error, startUpload } = upload;

  return (
    <FieldFrame label={t('staffVideos.video')} error={fieldError}>
      {asset && !error ? <UploadCard upload={upload} /> : <VideoPicker onPick={startUpload} />}
      {asset && error && (
        <Notice
          tone="error"
          title={t('staffVideos.uploadFailed')}
          message={getErrorMessage(error)}
          action={isFileRefusal(error) ? undefined : { label: t('common.retry'), onPress: () => startUpload(asset) }}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md, paddingHorizontal: 14 },
  hint: { marginTop: spacing.sm },
});
