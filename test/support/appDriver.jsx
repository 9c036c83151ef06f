import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createFakeServices, createSeededStorage } from './fakeServices';

// Drives the real store and navigation through the labels that an owner sees.

const START_TIME = new Date('2027-01-10T09:41:00+08:00');
const ANIMATION_MS = 300;
const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

let services;
let appStateListeners;

export function setWindow({ width = 390, fontScale = 1 }) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  setWindow({});
  appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Advances the clock in two steps, so that effects of the first can start their own timers. */
export async function advanceTime(durationMs = ANIMATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs / 2));
  await act(() => jest.advanceTimersByTimeAsync(durationMs / 2));
}

export function renderApp(appServices) {
  services = appServices;
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
}

/** Starts the app on `backup` or `storage`, or as a fresh install, and resolves with its services. */
export async function launchApp({ backup, isPro, ...serviceOverrides } = {}) {
  const storage = await createSeededStorage({ backup, isPro });
  renderApp({ ...createFakeServices(storage), ...serviceOverrides });
  await advanceTime();
  return services;
}

/** Starts the app again with only its storage kept. */
export async function restartApp() {
  screen.unmount();
  return launchApp({ storage: services.storage });
}

export async function returnToForeground() {
  await act(async () =>
    appStateListeners.forEach(listener => listener('active')),
  );
  await advanceTime();
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function openTab(name) {
  return press(name, 'tab');
}

export function getField(label) {
  return screen.getByLabelText(label);
}

export async function fill(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(getField(label), text);
    await advanceTime(0);
  }
}

export async function blur(label) {
  fireEvent(getField(label), 'blur');
  await advanceTime();
}

/** Returns the displayed value, with its unit, of the figure called `label`. */
export function readFigure(label) {
  const figure = screen.getByLabelText(new RegExp(`^${label}: `));
  const spokenText =
    figure.props['aria-label'] ?? figure.props.accessibilityLabel;
  return spokenText.slice(label.length + 2).replace('\u00A0', ' ');
}

export async function addCharge(textsByLabel) {
  await press('Add charge');
  await fill(textsByLabel);
  await press('Save charge');
}

/** Opens the visible charge of `date`, such as "Dec 1". */
export function openCharge(date) {
  return press(new RegExp(`^Charge of ${date},`));
}

export async function deleteCharge(date) {
  await openCharge(date);
  await press('Delete');
  await press('Delete charge');
}

/** `mode` is "Date" or "Time". */
export async function pickDateTime(mode, timestamp) {
  services.dateTimePicker.openDialog.mockResolvedValueOnce(new Date(timestamp));
  await press(new RegExp(`^${mode}, `));
}

export async function openSetting(name) {
  await openTab('Settings');
  await press(name);
}

/** Presses "Save to files" and resolves with the saved file. */
export async function saveToFiles() {
  await press('Save to files');
  return services.files.saveFile.mock.lastCall[0];
}

/** `content` is the file's text, or an object to serialize. */
export async function chooseBackupFile(content) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  services.files.pickTextFile.mockResolvedValueOnce({
    name: 'backup.json',
    text,
  });
  await press('Choose a backup file');
}

export async function confirmReplace() {
  await press('Replace all data');
  await press('Replace');
}
