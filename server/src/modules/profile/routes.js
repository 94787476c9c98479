import Type from 'typebox';
import { IdParams } from '../../schemas.js';
import { reviewRecord } from '../records/versioned-records.js';
import { Profile, ProfileUpdate } from './schemas.js';
import { getProfile, PROFILE_RECORD, updateProfile } from './service.js';

export default async function profileRoutes(app) {
  const { keyring } = app;
  const response = { 200: Type.Ref('Profile') };
  app.addSchema(Profile);

  app.get('/vaults/:id/profile', {
    schema: { operationId: 'getProfile', params: IdParams, response },
    handler: (request) =>
      request.runReadTransaction((tx) => getProfile(tx, keyring, request.params.id)),
  });

  app.put('/vaults/:id/profile', {
    schema: { operationId: 'updateProfile', params: IdParams, body: ProfileUpdate, response },
    handler: (request) =>
      request.runTransaction((tx) => updateProfile(tx, keyring, request.params.id, request.body)),
  });

  app.post('/vaults/:id/profile/review', {
    schema: { operationId: 'reviewProfile', params: IdParams, response },
    handler: (request) =>
      request.runTransaction((tx) => reviewRecord(tx, keyring, PROFILE_RECORD, request.params.id)),
  });
}
