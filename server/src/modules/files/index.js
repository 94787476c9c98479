import multipart from '@fastify/multipart';
import documentRoutes from '../documents/routes.js';
import fileRoutes from './routes.js';

/** The routes that transfer files. Only they accept a multipart body. */
export default async function fileTransferRoutes(app) {
  app.register(multipart);
  app.decorateRequest('fileChunks', null);

  app.register(documentRoutes);
  app.register(fileRoutes);
}
