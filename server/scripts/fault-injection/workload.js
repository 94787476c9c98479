import assert from 'node:assert/strict';
import { createHash, randomInt, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { createPdfBytes } from '../../test/support/sample-files.js';
import { generateEmail } from '../../test/support/test-server.js';
import { encodeDocumentUpload } from '../../test/support/uploads.js';

const RETRY_DELAY_MS = 200;
const OPERATION_DELAY_MS = 40;
const REQUEST_TIMEOUT_MS = 15_000;
const MAX_UPLOAD_BYTES = 2_000_000;
const MAX_SHARE_COUNT = 50;

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex');
const sortRows = (rows) => [...rows].sort();

/** One owner who writes without pause, retries as the app does, and remembers what succeeded. */
export class Workload {
  acknowledgedCount = 0;
  retryCount = 0;
  #isStopped = false;
  #entries = new Map();
  #documentHashes = new Map();
  #invitedEmails = [];

  constructor(owner) {
    this.owner = owner;
    this.vaultUrl = `/vaults/${owner.vaultId}`;
  }

  /**
   * Retries through connection errors and 503. `repeatCode` is the refusal that a retry gets when
   * an earlier attempt was applied and its response lost.
   */
  async #send(request, repeatCode) {
    for (let attempt = 0; ; attempt += 1) {
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      const response = await this.owner.request({ ...request, signal }).catch((error) => {
        if (signal.aborted)
          throw new Error(`${request.method} ${request.url} hung`, { cause: error });
        return null;
      });
      if (response && response.statusCode !== 503) {
        const isApplied =
          response.statusCode < 300 || (attempt > 0 && response.json().code === repeatCode);
        assert.ok(isApplied, `${request.method} ${request.url}: ${response.body}`);
        this.acknowledgedCount += 1;
        return;
      }
      this.retryCount += 1;
      await setTimeout(RETRY_DELAY_MS);
    }
  }

  async #createEntry() {
    const entry = { id: randomUUID(), section: 'financial', type: 'bank', title: randomUUID() };
    await this.#send({ method: 'POST', url: `${this.vaultUrl}/entries`, payload: entry });
    this.#entries.set(entry.id, { ...entry, version: 1 });
    return entry.id;
  }

  async #updateEntry(id) {
    const entry = { ...this.#entries.get(id), title: randomUUID() };
    await this.#send({ method: 'PUT', url: `/entries/${id}`, payload: entry }, 'version_conflict');
    this.#entries.set(id, { ...entry, version: entry.version + 1 });
  }

  async #uploadDocument() {
    const id = randomUUID();
    const content = createPdfBytes(randomInt(100, MAX_UPLOAD_BYTES));
    const body = await encodeDocumentUpload(this.owner.vaultId, { id, content });
    await this.#send({ method: 'POST', url: '/documents', ...body });
    this.#documentHashes.set(id, hashBytes(content));
    return id;
  }

  async #deleteDocument(id) {
    await this.#send({ method: 'DELETE', url: `/documents/${id}` }, 'write_forbidden');
    this.#documentHashes.delete(id);
  }

  async #invite() {
    const payload = { inviteEmail: generateEmail(), label: 'Relative', level: 'view' };
    await this.#send({ method: 'POST', url: '/shares', payload }, 'share_exists');
    this.#invitedEmails.push(payload.inviteEmail);
  }

  async run() {
    for (let round = 0; !this.#isStopped; round += 1) {
      await this.#updateEntry(await this.#createEntry());
      const documentId = await this.#uploadDocument();
      if (round % 2 === 0) await this.#deleteDocument(documentId);
      if (round % 10 === 0 && this.#invitedEmails.length < MAX_SHARE_COUNT) await this.#invite();
      await setTimeout(OPERATION_DELAY_MS);
    }
  }

  stop() {
    this.#isStopped = true;
  }

  /**
   * Fails unless the vault holds exactly what was acknowledged.
   * @returns {Promise<string[]>} The storage keys of its documents.
   */
  async verify() {
    const list = async (url) => (await this.owner.get(url)).json();
    const describeEntry = ({ id, title, version }) => `${id} ${title} ${version}`;
    assert.deepEqual(
      sortRows((await list(`${this.vaultUrl}/entries`)).map(describeEntry)),
      sortRows([...this.#entries.values()].map(describeEntry)),
    );
    assert.deepEqual(
      sortRows((await list('/shares')).map((share) => share.inviteEmail)),
      sortRows(this.#invitedEmails),
    );
    const documents = await list(`${this.vaultUrl}/documents`);
    const servedHashes = new Map();
    for (const { id, storageKey } of documents) {
      servedHashes.set(id, hashBytes((await this.owner.get(`/files/${storageKey}`)).rawPayload));
    }
    assert.deepEqual(servedHashes, this.#documentHashes);
    return documents.map((document) => document.storageKey);
  }
}
