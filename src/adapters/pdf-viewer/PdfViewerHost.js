import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import PdfPages from './PdfPages';

// Without the two decoders pdf.js renders CCITT, JBIG2 and JPEG 2000 scans blank and reports no
// error. The two fonts have no system equivalent; form check marks use the first.
const RESOURCE_MODULES = {
  'jbig2.wasm': require('pdfjs-dist/wasm/jbig2.wasm'),
  'openjpeg.wasm': require('pdfjs-dist/wasm/openjpeg.wasm'),
  'FoxitDingbats.pfb': require('pdfjs-dist/standard_fonts/FoxitDingbats.pfb'),
  'FoxitSymbol.pfb': require('pdfjs-dist/standard_fonts/FoxitSymbol.pfb'),
};

const WEB_VIEW_PROPS = {
  style: { flex: 1 },
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
};

/** The native side of the viewer. The WebView bridge carries only JSON, so bytes go as base64. */
export function PdfViewerHost({ files, uri, ...props }) {
  async function readChunk(offset, length) {
    return fromByteArray(await files.readChunk(uri, offset, length));
  }

  async function readResource(fileName) {
    const resourceModule = RESOURCE_MODULES[fileName];
    if (!resourceModule) throw new Error(`PDF resource ${fileName} is not bundled`);
    const [asset] = await Asset.loadAsync(resourceModule);
    return fromByteArray(await files.readBytes(asset.localUri));
  }

  return (
    <PdfPages
      {...props}
      dom={WEB_VIEW_PROPS}
      getFileSize={() => files.getSize(uri)}
      readChunk={readChunk}
      readResource={readResource}
    />
  );
}
