import { RetryNotice } from '../../components/RetryNotice';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii } from '../../constants/theme';

interface SectionFallbackProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
  /** The height of the skeleton. */
  height: number;
}

/** What one section of a screen or a sheet shows while its query has no data. */
export function SectionFallback({ query: { error, refetch }, height }: SectionFallbackProps) {
  if (error) return <RetryNotice error={error} onRetry={() => void refetch()} />;
  return (
    <SkeletonGroup>
      <Skeleton height={height} radius={radii.card} />
    </SkeletonGroup>
  );
}
