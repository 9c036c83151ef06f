/** Drives the app in the browser preview by the labels that an owner sees. */
export class PhonePage {
  pageErrors = [];

  constructor(page) {
    this.page = page;
    page.on('pageerror', error => this.pageErrors.push(error));
  }

  async open({ backup, isPro, settings }) {
    // A script's URL gives the page the preview's origin without starting the app.
    await this.page.goto('/settings.js');
    if (backup) {
      await this.page.evaluate(
        `import('/storage.js').then(({ seedStorage }) => seedStorage(${JSON.stringify(backup)}, ${isPro}))`,
      );
    }
    await this.changeSettings(settings);
    await this.page.goto('/phone.html', { timeout: 120_000 });
  }

  changeSettings(settings) {
    return this.page.evaluate(
      values => Object.assign(localStorage, values),
      settings,
    );
  }

  getControl(name, role = 'button') {
    return this.page
      .getByRole(role, { name, exact: typeof name === 'string' })
      .first();
  }

  press(name, role) {
    return this.getControl(name, role).click();
  }

  openTab(name) {
    return this.press(name, 'tab');
  }

  async fill(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await this.getControl(label, 'textbox').fill(text);
    }
  }

  /** Waits until the app has focused the field `label`, without tapping it. */
  async typeIntoFocusedField(label, text) {
    await this.page.locator(`input[aria-label="${label}"]:focus`).waitFor();
    await this.page.keyboard.type(text);
  }

  waitForText(text) {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .first()
      .waitFor();
  }

  async addVehicle(name) {
    await this.fill({ Name: name });
    await this.press('Save vehicle');
  }

  async addCharge(textsByLabel) {
    await this.press('Add charge');
    await this.fill(textsByLabel);
    await this.press('Save charge');
    await this.getControl('Home', 'tab').waitFor();
  }

  /** Presses `buttonName` and resolves with the Playwright download that it starts. */
  async download(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.press(buttonName),
    ]);
    return download;
  }

  async chooseBackupFile(content) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press('Choose a backup file'),
    ]);
    await fileChooser.setFiles({
      name: 'kilotally-backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(content),
    });
  }

  close() {
    return this.page.context().close();
  }
}
