import { CardsSkeleton } from '../../components/Skeleton';

export function BuilderSkeleton() {
  return <CardsSkeleton heights={[256, 64, 96, 96, 96]} />;
}
