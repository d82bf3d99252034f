import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

// The Jest preset's AppState never emits.
AppState.addEventListener = (_type, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** `state` is 'active' or 'background'. */
export async function setAppState(state) {
  await act(async () => listeners.forEach((listener) => listener(state)));
}
