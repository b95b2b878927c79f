import { calculateRetryDelay } from './backoff';
import { createSocketToken, type MessageAckEvent, type MessageSendEvent, type SocketProtocol } from './generated';
import { client } from './generated/client.gen';

export type ServerEvent = SocketProtocol['serverEvent'];

// The server sends a heartbeat every 30 seconds. A phone that changes networks gets no close event.
const SILENCE_TIMEOUT_MS = 70_000;
const ACK_TIMEOUT_MS = 2000;

interface SocketHandlers {
  onEvent: (event: ServerEvent) => void;
  /** Refetches what was loaded before the first connection, because events until then were not delivered. */
  onFirstConnect: () => void;
  /** Fetches what was missed since the given time. If it rejects, the socket reconnects and asks again. */
  onReconnect: (since: string) => Promise<void>;
}

let readySocket: LiveSocket | null = null;

/** The WebSocket, kept open with backoff from construction until `close`. */
export class LiveSocket {
  private webSocket: WebSocket | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private since: string | undefined;
  private isClosed = false;
  private readonly ackListeners = new Map<string | null, (ack: MessageAckEvent) => void>();

  constructor(private readonly handlers: SocketHandlers) {
    void this.connect();
  }

  close(): void {
    this.isClosed = true;
    this.disconnect();
  }

  /** Skips the rest of the backoff delay, for when the network has just returned. */
  reconnectNow(): void {
    if (this.failureCount > 0 && !this.webSocket) void this.connect();
  }

  /** Resolves to null if no ack comes in time. */
  sendMessage(event: MessageSendEvent): Promise<MessageAckEvent | null> {
    return new Promise((resolve) => {
      const finishWaiting = (ack: MessageAckEvent | null) => {
        clearTimeout(ackTimer);
        this.ackListeners.delete(event.clientId);
        resolve(ack);
      };
      const ackTimer = setTimeout(() => finishWaiting(null), ACK_TIMEOUT_MS);
      this.ackListeners.set(event.clientId, finishWaiting);
      this.webSocket?.send(JSON.stringify(event));
    });
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    if (readySocket === this) readySocket = null;
    if (!this.webSocket) return;
    this.webSocket.onclose = this.webSocket.onmessage = null;
    this.webSocket.close();
    this.webSocket = undefined;
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.failureCount += 1;
    if (!this.isClosed) this.timer = setTimeout(() => void this.connect(), calculateRetryDelay(this.failureCount));
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), SILENCE_TIMEOUT_MS);
  }

  private async connect(): Promise<void> {
    clearTimeout(this.timer);
    try {
      const { token } = (await createSocketToken()).data;
      this.disconnect();
      if (this.isClosed) return;
      this.webSocket = new WebSocket(`${client.getConfig().baseURL?.replace(/^http/, 'ws')}/ws?token=${token}`);
      this.webSocket.onmessage = ({ data }) => this.receiveEvent(JSON.parse(data));
      this.webSocket.onclose = () => this.scheduleReconnect();
      // A close event follows every error.
      this.webSocket.onerror = () => {};
      this.restartSilenceTimer();
    } catch {
      this.scheduleReconnect();
    }
  }

  private receiveEvent(event: ServerEvent): void {
    this.restartSilenceTimer();
    if (event.type === 'ready') void this.catchUp(event.since);
    else if (event.type === 'message.ack') this.ackListeners.get(event.clientId)?.(event);
    else this.handlers.onEvent(event);
  }

  private async catchUp(nextSince: string): Promise<void> {
    const missedSince = readySocket === this ? undefined : this.since;
    readySocket = this;
    if (!this.since) this.handlers.onFirstConnect();
    try {
      if (missedSince) await this.handlers.onReconnect(missedSince);
      this.since = nextSince;
      this.failureCount = 0;
    } catch {
      this.scheduleReconnect();
    }
  }
}

/** Resolves to null if no socket is open or it gives no ack. Sending again by another route is safe. */
export async function sendOverSocket(event: MessageSendEvent): Promise<MessageAckEvent | null> {
  return readySocket?.sendMessage(event) ?? null;
}
