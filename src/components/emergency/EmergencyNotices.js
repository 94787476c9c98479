import { useVaults } from '../../hooks/use-vaults';
import { PlanWarnings } from './PlanWarnings';
import { RequestAlerts } from './RequestAlerts';
import { SharedRequestRows } from './SharedRequestRows';

export function EmergencyNotices() {
  const { data: vaults = [] } = useVaults();
  const sharedVaults = vaults.filter(
    ({ status, level }) => status === 'active' && level !== 'owner',
  );
  return (
    <>
      <RequestAlerts />
      {sharedVaults.map((vault) => (
        <SharedRequestRows key={vault.id} vault={vault} />
      ))}
      <PlanWarnings />
    </>
  );
}
