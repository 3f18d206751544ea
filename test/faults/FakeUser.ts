import { RequestError } from '@roamtab/protocol';
import type { InputSender } from '../../src/services/input/inputSender';
import { setDraftText, submitDraft, useDraftStore } from '../../src/store/draftStore';
import { InputLog } from './InputLog';

/** Every this many steps, the user adds to the text field and taps Send. */
const DRAFT_INTERVAL_STEP_COUNT = 5;

/** A user who keeps typing into one tab, whatever the state of the connection. */
export class FakeUser {
  readonly log = new InputLog();
  private stepCount = 0;
  private isSendingDraft = false;

  constructor(
    private readonly sender: InputSender,
    private readonly tabId: string,
  ) {}

  get draftText(): string {
    return useDraftStore.getState()[this.tabId]?.text ?? '';
  }

  performStep(): void {
    if (++this.stepCount % DRAFT_INTERVAL_STEP_COUNT === 0) {
      this.extendDraft();
      void this.tapSend();
    } else {
      this.pressKey();
    }
  }

  /** Returns the added text. */
  extendDraft(): string {
    const text = this.log.createDraftText();
    setDraftText(this.tabId, this.draftText + text);
    return text;
  }

  /** Does nothing while the button is busy or the field is empty. */
  async tapSend(): Promise<void> {
    if (this.isSendingDraft || !this.draftText) {
      return;
    }
    this.isSendingDraft = true;
    this.log.recordSend(this.draftText);
    try {
      await submitDraft(this.tabId, (...inputs) =>
        this.sender.sendAcknowledgedInputs(this.tabId, ...inputs),
      );
    } catch (error) {
      // The app shows a toast for a failed request.
      if (!(error instanceof RequestError)) {
        throw error;
      }
    } finally {
      this.isSendingDraft = false;
    }
  }

  private pressKey(): void {
    const data = this.log.createKeystroke();
    if (this.sender.sendKeystroke(this.tabId, { data })) {
      this.log.recordSend(data);
    }
  }
}
