import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** Replaces the preset's inert `AppState` with one that `setAppState` drives. */
export function installAppState(): void {
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  await act(async () => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  });
}
