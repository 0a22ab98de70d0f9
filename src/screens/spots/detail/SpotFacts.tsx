import { useTranslation } from 'react-i18next';
import type { Spot } from '../../../api/spots';
import { Avatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { formatDate } from '../../../i18n/dates';

export function SpotFacts({ spot: { roughness, surfaceNotes, submitter, createdAt } }: { spot: Spot }) {
  const { t } = useTranslation();
  const submitterName = submitter?.displayName ?? t('spots.detail.shopTeam');
  return (
    <RowGroup>
      {roughness || surfaceNotes ? (
        <ListRow
          icon="layers"
          accent="accentLime"
          title={t(roughness ? `spots.surface.${roughness}` : 'spots.detail.surfaceNotes')}
          subtitle={surfaceNotes}
        />
      ) : null}
      <ListRow
        leading={<Avatar name={submitterName} />}
        title={submitterName}
        subtitle={t('spots.detail.sharedOn', { date: formatDate(createdAt) })}
      />
    </RowGroup>
  );
}
