// The react-native export condition resolves axios to a build without the Node HTTP adapter.
import nodeAxios from 'axios/dist/node/axios.cjs';

export function createFakeNetwork() {
  const listeners = new Set();
  const network = {
    isConnected: true,
    subscribe(listener) {
      listeners.add(listener);
      listener(network.isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      network.isConnected = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
  return network;
}

/**
 * An axios adapter that sends real HTTP requests while `network` is connected.
 * `requests` lists every attempt as `{ method, url }`, with the method in upper case.
 */
export function createFakeHttpAdapter(network) {
  const sendHttpRequest = nodeAxios.getAdapter('http');
  const requests = [];

  async function sendRequest(config) {
    requests.push({ method: config.method.toUpperCase(), url: config.url });
    if (!network.isConnected) {
      throw new nodeAxios.AxiosError('Network Error', nodeAxios.AxiosError.ERR_NETWORK, config);
    }
    return sendHttpRequest({ ...config, proxy: false });
  }

  return Object.assign(sendRequest, { requests });
}
