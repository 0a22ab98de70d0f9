import { useTranslation } from 'react-i18next';
import type { BoardPart } from '../../api/builder';
import { Tag } from '../../components/Tag';

const FIT_STYLES = {
  fits: { accent: 'accentLime', icon: 'checkmark-circle' },
  warning: { accent: 'accentMustard', icon: 'alert-circle' },
  mismatch: { accent: 'accentCoral', icon: 'close-circle' },
  unknown: { accent: 'textSecondary', icon: 'help-circle' },
} as const;

export function FitTag({ fit: { level, reason } }: Pick<BoardPart, 'fit'>) {
  const { t } = useTranslation();
  const label = reason === 'wheels_need_risers' ? t('builder.needsRisers') : t(`builder.fitLevels.${level}`);
  return <Tag label={label} {...FIT_STYLES[level]} />;
}
