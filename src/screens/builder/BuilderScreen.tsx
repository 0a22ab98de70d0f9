import type { ScreenProps } from '../../lib/navigation';
import { DraftEditor } from './DraftEditor';
import { LinkedSetupLoader } from './LinkedSetupLoader';

export function BuilderScreen({ route: { params } }: ScreenProps<'Builder'>) {
  if (!params?.variantIds) return <DraftEditor />;
  return (
    <LinkedSetupLoader
      key={params.variantIds}
      variantIds={params.variantIds}
      omittedHardware={params.omittedHardware}
    />
  );
}
