import { homedir } from 'node:os';

import {
  type AgentMessage,
  type ConnectionState,
  PROTOCOL_VERSION,
  ReconnectingSocket,
  type RelayToAgentMessage,
  type SocketData,
  type TabReport,
  Timer,
  type TokenSession,
  zRelayToAgentMessage,
} from '@roamtab/protocol';

import { logError, logEvent } from '../log';
import type { TabRegistry } from '../tabs/tabRegistry';
import { AGENT_VERSION } from '../version';
import { openWebSocket } from './openWebSocket';
import { decodePeerFrame, encodePeerFrame } from './peerFrame';
import { PhonePeer } from './phonePeer';
import { watchWake } from './watchWake';

/** The relay may be the side that gets updated. */
const VERSION_RETRY_DELAY_MS = 5 * 60 * 1000;
/** Half of the relay's message limit. */
const MAX_HELLO_BYTE_COUNT = 2 * 1024 * 1024;

export interface RelayLinkOptions {
  relayUrl: string;
  session: Pick<TokenSession, 'accessToken' | 'refreshTokens'>;
  tabs: TabRegistry;
  uploadDirectory: string;
  getComputerName(): string;
  onComputerName(computerName: string): void;
  onRevoked(reason: string): void;
}

/** The agent's connection to the relay. It retries for ever, and tabs do not notice it drop. */
export class RelayLink {
  /** What the relay said to update, after it refused this protocol version. */
  versionErrorMessage: string | null = null;

  private readonly socket: ReconnectingSocket;
  private readonly peers = new Map<number, PhonePeer>();
  private readonly versionRetryTimer = new Timer(() => this.socket.startConnecting());
  private readonly stopWakeWatch = watchWake(() => this.socket.startConnecting());

  constructor(private readonly options: RelayLinkOptions) {
    this.socket = new ReconnectingSocket({
      relayUrl: options.relayUrl,
      session: options.session,
      openSocket: openWebSocket,
      offlineTimeoutMs: null,
      onOpen: () => this.sendHello(),
      onMessage: data => this.handleData(data),
      onStateChange: state => this.handleStateChange(state),
    });
    options.tabs.on('report', this.sendReport);
    options.tabs.on('closed', this.sendClosed);
    options.tabs.on('attention', this.sendAttention);
    this.socket.startConnecting();
  }

  get state(): ConnectionState {
    return this.socket.state;
  }

  closeLink(): void {
    this.options.tabs.off('report', this.sendReport);
    this.options.tabs.off('closed', this.sendClosed);
    this.options.tabs.off('attention', this.sendAttention);
    this.stopWakeWatch();
    this.versionRetryTimer.cancelTimer();
    this.socket.stopConnecting();
  }

  private readonly sendReport = (tab: TabReport): void =>
    this.sendMessage({ type: 'tab_report', tab });

  private readonly sendClosed = (tabId: string): void =>
    this.sendMessage({ type: 'tab_closed', tabId });

  private readonly sendAttention = (tabId: string, promptId: string): void =>
    this.sendMessage({ type: 'attention', tabId, promptId });

  private sendMessage(message: AgentMessage): void {
    this.socket.sendData(JSON.stringify(message));
  }

  private sendHello(): void {
    const tabs = this.options.tabs.listTabs();
    const reports = tabs.map(tab => tab.toReport());
    // An oversized hello would be refused at every attempt, so the long fields then follow singly.
    const isOversized = Buffer.byteLength(JSON.stringify(reports)) > MAX_HELLO_BYTE_COUNT;
    this.sendMessage({
      type: 'hello',
      protocolVersion: PROTOCOL_VERSION,
      agentVersion: AGENT_VERSION,
      homeDirectory: homedir(),
      tabs: isOversized
        ? reports.map(report => ({ ...report, prompt: null, launchCommand: null }))
        : reports,
    });
    if (isOversized) {
      reports.forEach(this.sendReport);
    }
    for (const { id, attentionPromptId } of tabs) {
      if (attentionPromptId) {
        this.sendAttention(id, attentionPromptId);
      }
    }
  }

  private handleStateChange({ status }: ConnectionState): void {
    if (status !== 'live') {
      // Peer ids are valid on one socket only.
      [...this.peers.keys()].forEach(peerId => this.removePeer(peerId));
    }
    if (status === 'incompatible') {
      this.versionRetryTimer.startTimer(VERSION_RETRY_DELAY_MS);
    }
  }

  private handleData(data: SocketData): void {
    try {
      if (typeof data !== 'string') {
        const peerFrame = decodePeerFrame(data);
        if (peerFrame) {
          this.peers.get(peerFrame.peerId)?.handleFrame(peerFrame.frame);
        }
        return;
      }
      const message = parseMessage(data);
      if (message) {
        this.handleMessage(message);
      } else {
        logEvent('Ignored a relay message that does not match the protocol.');
      }
    } catch (error) {
      logError('Handling a relay message failed', error);
    }
  }

  private handleMessage(message: RelayToAgentMessage): void {
    switch (message.type) {
      case 'hello_ack':
        this.socket.acknowledgeHello();
        this.options.onComputerName(message.computerName);
        break;
      case 'renamed':
        this.options.onComputerName(message.computerName);
        break;
      case 'from_phone':
        void this.getPeer(message.peerId).handleRequest(message.message);
        break;
      case 'peer_left':
        this.removePeer(message.peerId);
        break;
      case 'revoked':
        this.options.onRevoked(message.reason);
        break;
      case 'error':
        if (message.code === 'update_client' || message.code === 'update_relay') {
          this.versionErrorMessage = message.message;
        }
        logEvent(`The relay refused a message with code ${message.code}.`);
        break;
    }
  }

  private getPeer(peerId: number): PhonePeer {
    const { tabs, uploadDirectory, getComputerName } = this.options;
    const peer =
      this.peers.get(peerId) ??
      new PhonePeer({
        peerId,
        tabs,
        uploadDirectory,
        getComputerName,
        sendReply: message => this.sendMessage({ type: 'to_phone', peerId, message }),
        sendFrame: frameBytes => this.socket.sendData(encodePeerFrame(peerId, frameBytes)),
      });
    this.peers.set(peerId, peer);
    return peer;
  }

  private removePeer(peerId: number): void {
    this.peers.get(peerId)?.closePeer();
    this.peers.delete(peerId);
  }
}

/** A parse error is not passed on, because its text quotes the message. */
function parseMessage(text: string): RelayToAgentMessage | undefined {
  try {
    return zRelayToAgentMessage.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
