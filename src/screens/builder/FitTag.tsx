import { useTranslation } from 'react-i18next';
import type { BoardPart } from '../../api/builder';
import { Tag } from '../../components/Tag';

const FIT_STYLES = {
  fits: { accent: 'accentLime', icon: 'checkmark-circle' },
  warning: { accent: 'accentMustard', icon: 'alert-circle' },
  mismatch: { accent: 'accentCoral', icon: 'close-circle' },
  unknown: { accent: 'textSecondary', icon: 'help-circle' },
} as const;

/** The reasons that are short enough to replace the level as the label. */
const LABELLED_REASONS = [
  'axle_slightly_narrow',
  'axle_slightly_wide',
  'axle_too_narrow',
  'axle_too_wide',
  'wheels_need_risers',
  'grip_too_narrow',
] as const;

export function FitTag({ part: { slot, fit } }: { part: BoardPart }) {
  const { t } = useTranslation();
  // A deck's reason describes the trucks or the grip on it, so "Too wide" on the deck would say the opposite.
  const reason = slot === 'deck' ? undefined : LABELLED_REASONS.find((candidate) => candidate === fit.reason);
  const label = reason ? t(`builder.fitLabels.${reason}`) : t(`builder.fitLevels.${fit.level}`);
  return <Tag label={label} {...FIT_STYLES[fit.level]} />;
}
