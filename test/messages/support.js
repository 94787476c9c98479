import { act, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes';
import { createWavBytes } from '../fakes/fake-audio';
import { API_URL } from '../support/api';
import { press } from '../support/render-app';

/** Uploads a 20 s voice message for `share`, and returns the message. */
export async function createVoiceMessage(owner, share) {
  const { crypto, files } = createFakeAdapters();
  const { body } = await files.uploadFile({
    url: `${API_URL}/recordings`,
    uri: files.addTemporaryFile(createWavBytes(20)),
    headers: { Authorization: `Bearer ${owner.token}` },
    fields: {
      id: crypto.createId(),
      vaultId: owner.vaultId,
      title: 'Lullaby',
      durationSec: '20',
      recipientShareIds: JSON.stringify([share.id]),
    },
    signal: new AbortController().signal,
    onProgress() {},
  });
  return JSON.parse(body);
}

export function setMessageStatus(owner, message, status) {
  return owner.api.put(`/messages/${message.id}`, { status });
}

export function listMessages(user, vaultId = user.vaultId) {
  return user.api.get(`/vaults/${vaultId}/messages`);
}

/** Presses Record and lets `durationSec` of audio pass. */
export async function recordFor(adapters, durationSec) {
  await press('Record');
  await screen.findByText('Recording');
  await act(async () => adapters.audio.recorder.advanceTime(durationSec));
}
