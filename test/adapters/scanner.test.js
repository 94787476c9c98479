import { ImageManipulator } from 'expo-image-manipulator';
import { scanner } from '../../src/adapters/scanner';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Makes every URI decode to `photoSize`. Returns the native objects that are not yet released. */
function mockPhoto(photoSize) {
  const liveObjects = new Set();

  function trackObject(object) {
    liveObjects.add(object);
    return Object.assign(object, { release: () => liveObjects.delete(object) });
  }

  ImageManipulator.manipulate.mockImplementation((source) => {
    let { width, height } = typeof source === 'string' ? photoSize : source;
    return trackObject({
      resize: (size) => ([width, height] = [size.width, (height * size.width) / width]),
      rotate: () => ([width, height] = [height, width]),
      renderAsync: async () =>
        trackObject({ width, height, saveAsync: async () => ({ uri: 'page.jpg', width, height }) }),
    });
  });
  return liveObjects;
}

test.each([
  [
    { width: 3000, height: 4000 },
    { width: 1650, height: 2200 },
  ],
  [
    { width: 4000, height: 3000 },
    { width: 2200, height: 1650 },
  ],
  [
    { width: 600, height: 800 },
    { width: 600, height: 800 },
  ],
])('turns a photo of %j into a page of %j', async (photoSize, expectedSize) => {
  mockPhoto(photoSize);

  expect(await scanner.createPage('photo.heic')).toMatchObject(expectedSize);
});

test('rotates a page by a quarter turn', async () => {
  mockPhoto({ width: 600, height: 800 });

  expect(await scanner.rotatePage('page.jpg')).toMatchObject({ width: 800, height: 600 });
});

test('releases every native bitmap', async () => {
  const liveObjects = mockPhoto({ width: 3000, height: 4000 });

  await scanner.createPage('photo.jpg');

  expect(liveObjects.size).toBe(0);
});
