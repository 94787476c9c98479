import multipart from '@fastify/multipart';
import documentRoutes from '../documents/routes.js';
import exportRoutes from '../export/routes.js';
import recordingRoutes from '../recordings/routes.js';
import fileRoutes from './routes.js';

/** The routes that transfer files. Only they accept a multipart body. */
export default async function fileTransferRoutes(app) {
  app.register(multipart);
  app.decorateRequest('fileChunks', null);

  app.register(documentRoutes);
  app.register(recordingRoutes);
  app.register(fileRoutes);
  app.register(exportRoutes);
}
