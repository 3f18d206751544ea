import { type RelayToPhoneMessage, RequestError, Timer } from '@roamtab/protocol';

const REPLY_TIMEOUT_MS = 15_000;

interface PendingRequest {
  resolve(reply: RelayToPhoneMessage): void;
  reject(error: RequestError): void;
  timer: Timer;
}

/** Matches replies to requests by `requestId`. */
export class PendingRequests {
  private readonly requests = new Map<number, PendingRequest>();
  private nextRequestId = 1;

  addRequest(): { requestId: number; reply: Promise<RelayToPhoneMessage> } {
    const requestId = this.nextRequestId++;
    const timer = new Timer(() =>
      this.takeRequest(requestId)?.reject(
        new RequestError('timeout', `No reply within ${REPLY_TIMEOUT_MS} ms.`),
      ),
    );
    timer.startTimer(REPLY_TIMEOUT_MS);
    const reply = new Promise<RelayToPhoneMessage>((resolve, reject) => {
      this.requests.set(requestId, { resolve, reject, timer });
    });
    return { requestId, reply };
  }

  settleRequest(message: RelayToPhoneMessage): void {
    const request =
      'requestId' in message && message.requestId != null
        ? this.takeRequest(message.requestId)
        : null;
    if (message.type === 'error') {
      request?.reject(new RequestError(message.code, message.message));
    } else {
      request?.resolve(message);
    }
  }

  rejectAll(error: RequestError): void {
    for (const requestId of [...this.requests.keys()]) {
      this.takeRequest(requestId)?.reject(error);
    }
  }

  private takeRequest(requestId: number): PendingRequest | undefined {
    const request = this.requests.get(requestId);
    this.requests.delete(requestId);
    request?.timer.cancelTimer();
    return request;
  }
}
