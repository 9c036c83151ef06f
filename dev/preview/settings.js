// The frame's controls and the phone page share these through localStorage.

const DEFAULT_SETTINGS = {
  billingOutcome: 'succeed',
  storageFault: 'none',
  width: '390',
  colorScheme: 'light dark',
};

export function readSetting(name) {
  return localStorage.getItem(name) ?? DEFAULT_SETTINGS[name];
}

export function writeSetting(name, value) {
  localStorage.setItem(name, value);
}
