import { BILLING_OUTCOMES } from '../billing.fake';
import demoBackup from '../demo-backup.json';
import { readSetting, writeSetting } from './settings';
import { clearStorage, seedStorage } from './storage';

const phone = document.getElementById('phone');
const controls = document.getElementById('controls');

function applyAppearance() {
  phone.style.width = `${readSetting('width')}px`;
  phone.style.colorScheme = readSetting('colorScheme');
}

function reloadPhoneAfterClick(buttonId, changeStorage) {
  document.getElementById(buttonId).addEventListener('click', async () => {
    await changeStorage();
    phone.contentWindow.location.reload();
  });
}

controls.billingOutcome.append(
  ...BILLING_OUTCOMES.map(outcome => new Option(outcome)),
);
for (const select of controls.querySelectorAll('select')) {
  select.value = readSetting(select.name);
}
controls.addEventListener('change', ({ target }) => {
  writeSetting(target.name, target.value);
  applyAppearance();
});
reloadPhoneAfterClick('load-demo', () => seedStorage(demoBackup, true));
reloadPhoneAfterClick('reset', clearStorage);
applyAppearance();
