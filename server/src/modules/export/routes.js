import Type from 'typebox';
import { createFieldError } from '../../errors.js';
import { Enum, IdParams } from '../../schemas.js';
import { BinaryResponse } from '../files/schemas.js';
import { createAccessSummaryPdf } from './access-summary-pdf.js';
import { formatDate } from './formatting.js';
import { createPdfExport } from './pdf-export.js';
import { readAccessSummary, readVaultSnapshot } from './service.js';
import { createZipExport } from './zip-export.js';

const FORMATS = {
  pdf: {
    mimeType: 'application/pdf',
    fileName: 'family-legacy-vault-binder.pdf',
    readData: readVaultSnapshot,
    createStream: createPdfExport,
  },
  zip: {
    mimeType: 'application/zip',
    fileName: 'family-legacy-vault.zip',
    readData: readVaultSnapshot,
    createStream: createZipExport,
  },
  access_summary: {
    mimeType: 'application/pdf',
    fileName: 'family-legacy-vault-how-to-get-in.pdf',
    readData: readAccessSummary,
    createStream: createAccessSummaryPdf,
  },
};

const ExportQuery = Type.Object({
  format: Enum(Object.keys(FORMATS)),
  revealAccountNumbers: Type.Optional(Type.Boolean({ default: false })),
  timeZone: Type.Optional(
    Type.String({ default: 'UTC', description: 'IANA name of the zone for printed dates.' }),
  ),
});

function checkTimeZone(timeZone) {
  try {
    formatDate(Date.now(), timeZone);
  } catch {
    throw createFieldError('timeZone', 'format', 'timeZone must be an IANA time zone name');
  }
}

export default async function exportRoutes(app) {
  const { keyring, fileStore, settings } = app;

  app.get('/vaults/:id/export', {
    exposeHeadRoute: false,
    schema: {
      operationId: 'exportVault',
      params: IdParams,
      querystring: ExportQuery,
      response: { 200: BinaryResponse('A PDF or a ZIP, streamed without Content-Length') },
    },
    async handler(request, reply) {
      const { format, ...options } = request.query;
      checkTimeZone(options.timeZone);
      const { mimeType, fileName, readData, createStream } = FORMATS[format];
      const data = await request.runTransaction((tx) => readData(tx, keyring, request.params.id));
      return reply
        .type(mimeType)
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(createStream(data, { ...options, fileStore, publicUrl: settings.publicUrl }));
    },
  });
}
