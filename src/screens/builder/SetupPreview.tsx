import type { Setup } from '../../api/builder';
import { BoardPreview } from '../../components/BoardPreview';

export function SetupPreview({ setup, isCompact }: { setup: Setup; isCompact?: boolean }) {
  const hasRisers = setup.hardware.some((item) => item.kind === 'risers' && item.isIncluded);
  return <BoardPreview parts={setup.parts} hasRisers={hasRisers} isCompact={isCompact} />;
}
