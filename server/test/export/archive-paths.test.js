import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ArchivePathAllocator } from '../../src/modules/export/archive-paths.js';

function allocateNames(...names) {
  const allocator = new ArchivePathAllocator();
  return names.map((name) => allocator.allocatePath('D', name, ['pdf']).slice('D/'.length));
}

const EXPECTED_NAMES = {
  'Завещание.pdf': 'Завещание.pdf',
  'SCAN.PDF': 'SCAN.pdf',
  scan: 'scan.pdf',
  'setup.exe': 'setup.exe.pdf',
  '../../will.pdf': '_.._will.pdf',
  'C:\\will?.pdf': 'C__will_.pdf',
  'will. .pdf': 'will.pdf',
  'con.pdf': '_con.pdf',
  'LPT1.old.pdf': '_LPT1.old.pdf',
  '.pdf': 'Untitled.pdf',
};

for (const [name, expectedName] of Object.entries(EXPECTED_NAMES)) {
  test(`stores ${name} as ${expectedName}`, () => {
    assert.deepEqual(allocateNames(name), [expectedName]);
  });
}

test('numbers names that differ only in case', () => {
  assert.deepEqual(allocateNames('Will.pdf', 'WILL.pdf'), ['Will.pdf', 'WILL (2).pdf']);
});

test('numbers names that differ only in normalization form', () => {
  assert.deepEqual(allocateNames('é.pdf', 'e\u0301.pdf'), ['é.pdf', 'é (2).pdf']);
});

test('shortens a long name between characters', () => {
  assert.deepEqual(allocateNames(`a${'📄'.repeat(200)}`), [`a${'📄'.repeat(24)}.pdf`]);
});

test('keeps a numbered name distinct from a name that was typed with that number', () => {
  assert.equal(new Set(allocateNames('Will (2)', 'Will', 'Will', 'Will (2)')).size, 4);
});
