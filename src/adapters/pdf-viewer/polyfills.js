// pdf.js calls these two built-ins, and its legacy build does not supply them. WKWebView has them
// from iOS 17.4, and Android's WebView from version 119.

Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

// pdf.js only truncates font data with it, so a copy that leaves the source attached is enough.
if (!ArrayBuffer.prototype.transferToFixedLength) {
  // eslint-disable-next-line no-extend-native
  Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
    value(byteLength) {
      return this.slice(0, byteLength);
    },
  });
}
