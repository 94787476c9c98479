export const OFFLINE_STATUS_APPEARANCE = {
  saved: { icon: 'checkmark-circle', color: 'success' },
  pending: { icon: 'arrow-down-circle-outline', color: 'neutral' },
  failed: { icon: 'cloud-offline-outline', color: 'warning' },
  none: { icon: 'cloud-offline-outline', color: 'warning' },
};
