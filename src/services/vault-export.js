const MIME_TYPES = {
  pdf: 'application/pdf',
  zip: 'application/zip',
  access_summary: 'application/pdf',
};

/** Returns the `path` and `mimeType` of an export, for a file download. */
export function getExportFile(vaultId, { format, revealAccountNumbers }) {
  const { timeZone = 'UTC' } = new Intl.DateTimeFormat().resolvedOptions();
  const query = new URLSearchParams({ format, revealAccountNumbers, timeZone });
  return { path: `/vaults/${vaultId}/export?${query}`, mimeType: MIME_TYPES[format] };
}
