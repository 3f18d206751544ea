import type { SavedDirectory } from '@roamtab/protocol';
import isEqual from 'lodash/isEqual';
import { create } from 'zustand';

export type FormTarget =
  | { kind: 'addComputer' }
  | { kind: 'computer'; computerId: string }
  /** `directory` is undefined for a new entry. */
  | { kind: 'directory'; directory?: SavedDirectory };

interface FormState {
  target: FormTarget | null;
  isOpen: boolean;
  /** What the user has typed into the form of `target`. */
  values: unknown;
}

/** The form sheet's state. It outlives the lock, which unmounts every screen. */
export const useFormStore = create<FormState>(() => ({
  target: null,
  isOpen: false,
  values: undefined,
}));

/** Restores the values that `hideForm` kept for the same `target`. */
export function openForm(target: FormTarget): void {
  useFormStore.setState(state => ({
    target,
    isOpen: true,
    values: isEqual(target, state.target) ? state.values : undefined,
  }));
}

/** Closes the sheet and keeps its values, for a close that the user did not request. */
export function hideForm(): void {
  useFormStore.setState({ isOpen: false });
}

export function closeForm(): void {
  useFormStore.setState(useFormStore.getInitialState());
}
