type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let isNetworkConnected = true;

/** Stands in for NetInfo. */
export const fakeNetInfo = {
  configure() {},
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected: isNetworkConnected });
    return () => listeners.delete(listener);
  },
};

export function setNetworkConnected(isConnected: boolean) {
  isNetworkConnected = isConnected;
  listeners.forEach((listener) => listener({ isConnected }));
}
