import type { FakeNetworkStatus } from '../../fakes/FakeNetworkStatus';

/** Closes the page's WebSockets, and fails new ones and HTTP requests, while it is disconnected. */
export function enforceNetworkStatus(networkStatus: FakeNetworkStatus): void {
  const openSockets = new Set<WebSocket>();

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      openSockets.add(this);
      this.addEventListener('close', () => openSockets.delete(this));
      if (!networkStatus.isConnected) {
        this.close();
      }
    }
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: Document | XMLHttpRequestBodyInit | null): void {
      if (networkStatus.isConnected) {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };

  networkStatus.onChange(isConnected => {
    if (!isConnected) {
      openSockets.forEach(socket => socket.close());
    }
  });
}
