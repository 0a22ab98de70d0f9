import type { Carrier } from '../../api/staffSettings';
import type { Option } from './OptionSheet';

/** The active carriers, and the one with `selectedId` even when it has been switched off since. */
export function toCarrierOptions(carriers: Carrier[], selectedId: string | undefined): Option<string>[] {
  return carriers
    .filter((carrier) => carrier.isActive || carrier.id === selectedId)
    .map((carrier) => ({ value: carrier.id, title: carrier.name }));
}
