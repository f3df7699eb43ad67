import { AppState, BackHandler, Dimensions } from 'react-native';

const appStateListeners = new Set();
const backPressListeners = new Set();

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

AppState.addEventListener.mockImplementation((type, listener) =>
  addListener(appStateListeners, listener),
);
BackHandler.addEventListener = (type, listener) => addListener(backPressListeners, listener);

beforeEach(() => {
  AppState.currentState = 'active';
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

export function emitAppState(state) {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

/** Calls the listeners, newest first, until one consumes the press, and returns whether one did. */
export function emitBackPress() {
  return [...backPressListeners].reverse().some((listener) => listener());
}
