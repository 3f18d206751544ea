import { create } from 'zustand';

export interface SessionState {
  status: 'loading' | 'signed_out' | 'signed_in';
  /** True if the relay, not the user, ended the last session. */
  wasRevoked: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'loading',
  wasRevoked: false,
}));
