import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, ScrollView } from 'react-native-gesture-handler';
import { clampZoom, getZoomedOffset } from '../../utils/zoom';

/** Props for a ScrollView that keep the reading position when its content scales. */
function useZoomedScroll(axis, viewportLength, focalPoint) {
  const ref = useRef(null);
  const contentRef = useRef({ offset: 0, length: 0 });
  const isHorizontal = axis === 'x';

  return {
    ref,
    horizontal: isHorizontal,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      contentRef.current.offset = nativeEvent.contentOffset[axis];
    },
    onContentSizeChange(width, height) {
      const { offset, length: previousLength } = contentRef.current;
      const length = isHorizontal ? width : height;
      const factor = previousLength ? length / previousLength : 1;
      contentRef.current = {
        offset: getZoomedOffset({ offset, viewportLength, factor, focalPoint }),
        length,
      };
      ref.current?.scrollTo({ [axis]: contentRef.current.offset, animated: false });
    },
  };
}

/** At a `zoom` of 1 the whole image fits. expo-image applies the EXIF orientation. */
export function ImageViewer({ uri, name, zoom, onZoomChange, onLoad, onError }) {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [imageSize, setImageSize] = useState(null);
  const [focalPoint, setFocalPoint] = useState(null);
  const verticalScroll = useZoomedScroll('y', viewport.height, focalPoint?.y);
  const horizontalScroll = useZoomedScroll('x', viewport.width, focalPoint?.x);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => setFocalPoint({ x: focalX, y: focalY }))
    .onFinalize(() => setFocalPoint(null))
    .onChange(({ scaleChange }) => onZoomChange((current) => clampZoom(current * scaleChange)));

  function handleLoad({ source }) {
    setImageSize({ width: source.width, height: source.height });
    onLoad();
  }

  const { width, height } = imageSize ?? viewport;
  const scale = zoom * (Math.min(viewport.width / width, viewport.height / height) || 1);
  return (
    <GestureDetector gesture={pinch}>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        <ScrollView {...verticalScroll} contentContainerStyle={styles.content}>
          <ScrollView {...horizontalScroll} contentContainerStyle={styles.centered}>
            <Image
              accessible
              accessibilityLabel={name}
              source={{ uri }}
              // The disk cache would keep a plaintext copy after the viewer closes.
              cachePolicy="none"
              // The view has the image's proportions. With "contain" Android decodes again at each
              // size, and above the 100 MB at which drawing a bitmap crashes.
              contentFit="fill"
              style={{ width: width * scale, height: height * scale }}
              onLoad={handleLoad}
              onError={onError}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
