import { PlanWarnings } from './PlanWarnings';
import { RequestAlerts } from './RequestAlerts';

export function EmergencyNotices() {
  return (
    <>
      <RequestAlerts />
      <PlanWarnings />
    </>
  );
}
