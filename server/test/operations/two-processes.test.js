import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createDeployment } from '../support/deployment.js';
import { connectUser } from '../support/http-client.js';
import { createPdfBytes } from '../support/sample-files.js';
import { createDocument } from '../support/uploads.js';

const deployment = await createDeployment({ useS3: Boolean(process.env.S3_ENDPOINT) });
after(() => deployment.remove());
const [first, second] = await Promise.all([deployment.startServer(), deployment.startServer()]);

/** The owner uses only the first process, and the grantee only the second. */
async function shareDocument() {
  const owner = await deployment.signUp(first);
  const grantee = await deployment.signUp(second);
  const content = createPdfBytes(300_000);
  const document = await createDocument(owner, { content });
  const invitation = { label: 'Attorney', level: 'limited', sections: ['documents'] };
  const share = (await owner.post('/shares', { ...invitation, inviteEmail: grantee.email })).json();
  const token = await deployment.smtpReceiver.waitForText(grantee.email, /token=([\w-]+)/);
  await grantee.post('/shares/accept', { token });
  return { owner, grantee, share, content, fileUrl: `/files/${document.storageKey}` };
}

test('serves a grantee the file that was uploaded and shared through the other process', async () => {
  const { grantee, content, fileUrl } = await shareDocument();

  assert.ok(content.equals((await grantee.get(fileUrl)).rawPayload));
});

test('applies a revocation at once in the other process', async () => {
  const { owner, grantee, share, fileUrl } = await shareDocument();
  assert.equal((await grantee.get(fileUrl)).statusCode, 200);

  await owner.delete(`/shares/${share.id}`);

  const listResponse = await grantee.get(`/vaults/${owner.vaultId}/documents`);
  assert.equal(listResponse.json().code, 'access_removed');
  assert.equal((await grantee.get(fileUrl)).statusCode, 404);
});

test('applies a sign-out at once in the other process', async () => {
  const user = await deployment.signUp(first);
  assert.equal((await connectUser(user, second).get('/vaults')).statusCode, 200);

  await user.post('/auth/logout');

  assert.equal((await connectUser(user, second).get('/vaults')).statusCode, 401);
});
