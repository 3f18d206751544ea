import { createNanoEvents } from 'nanoevents';
import type { AuthenticationMethod, Biometrics } from '../../src/services/deviceServices';

/** `pending` leaves the prompt open until `answerPrompt` is called. */
export type BiometricResult = 'success' | 'failure' | 'error' | 'pending';

export interface BiometricPrompt {
  kind: 'biometric' | 'passcode';
  title: string;
}

export class FakeBiometrics implements Biometrics {
  method: AuthenticationMethod | null = 'face';
  result: BiometricResult = 'success';
  readonly prompts: BiometricPrompt[] = [];
  readonly events = createNanoEvents<{ promptChange(): void }>();
  openPrompt: BiometricPrompt | null = null;
  private resolvePrompt: ((isAuthenticated: boolean) => void) | null = null;

  async getMethod(): Promise<AuthenticationMethod | null> {
    return this.method;
  }

  async authenticateWithBiometric({ title }: { title: string }): Promise<boolean> {
    const isEnrolled = this.method === 'face' || this.method === 'fingerprint';
    return isEnrolled && this.showPrompt({ kind: 'biometric', title });
  }

  async authenticateWithPasscode({ title }: { title: string }): Promise<boolean> {
    return this.method !== null && this.showPrompt({ kind: 'passcode', title });
  }

  answerPrompt(isAuthenticated: boolean): void {
    this.resolvePrompt?.(isAuthenticated);
    this.resolvePrompt = null;
    this.openPrompt = null;
    this.events.emit('promptChange');
  }

  private async showPrompt(prompt: BiometricPrompt): Promise<boolean> {
    this.prompts.push(prompt);
    if (this.result === 'error') {
      throw new Error('FakeBiometrics.result is "error"');
    }
    if (this.result !== 'pending') {
      return this.result === 'success';
    }
    this.answerPrompt(false);
    return new Promise(resolve => {
      this.resolvePrompt = resolve;
      this.openPrompt = prompt;
      this.events.emit('promptChange');
    });
  }
}
