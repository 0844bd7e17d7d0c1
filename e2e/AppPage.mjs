import { expect } from '@playwright/test';

/** The steps that a user takes in the app. */
export class AppPage {
  constructor(page, server) {
    this.page = page;
    this.server = server;
    this.placeCards = page.getByTestId('place-card');
    this.historyEntries = page.getByTestId('history-entry');
    this.errors = [];
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on('console', (message) => {
      const isNetworkLog = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isNetworkLog) this.errors.push(message.text());
    });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async launchApp() {
    await this.page.goto('/');
    await this.getButton(/left$/).waitFor();
  }

  async pressButton(name, count = 1) {
    for (let index = 0; index < count; index += 1) await this.getButton(name).click();
  }

  chooseOption(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  /** Acting on a sheet that is still off screen would make the browser scroll its container. */
  async waitForSheet() {
    await expect(this.getButton('Close')).toBeInViewport({ ratio: 1 });
    await this.getButton('Close').hover();
  }

  async openStartPointSheet() {
    await this.pressButton(/^Start point/);
    await this.waitForSheet();
  }

  typePlace(text) {
    return this.page.getByRole('textbox').fill(text);
  }

  async chooseStation() {
    await this.openStartPointSheet();
    await this.typePlace('central station');
    await this.pressButton(/^Helsinki Central Railway Station/);
  }

  /** A null position denies the permission. */
  async chooseCurrentLocation(position) {
    await this.page.context().grantPermissions(position ? ['geolocation'] : []);
    await this.page.context().setGeolocation(position);
    await this.openStartPointSheet();
    await this.pressButton('Current location');
  }

  async openMapPicker() {
    await this.openStartPointSheet();
    await this.pressButton('Pick on map');
    await expect(this.page.getByRole('textbox')).toHaveCount(0);
  }

  async runSearch() {
    await this.pressButton('Search');
    await this.getButton('Back').waitFor();
  }

  async searchFromStation() {
    await this.chooseStation();
    await this.runSearch();
  }

  getInstallId() {
    return this.page.evaluate(() => JSON.parse(localStorage.getItem('nearfoot/installId')).data);
  }

  /** Spends searches on the server, and restarts the app so that it knows. */
  async spendSearches(count) {
    await this.server.spendSearches(await this.getInstallId(), count);
    await this.launchApp();
  }

  /** Buys in the open Paywall. `outcome` is a button of the sandbox store. */
  async buyProduct(buttonName, outcome = 'Succeed') {
    await this.waitForSheet();
    await this.pressButton(buttonName);
    await this.pressButton(outcome);
  }

  async buyFromAccount(buttonName, outcome) {
    await this.openTab('Account');
    await this.pressButton(buttonName);
    await this.buyProduct(buttonName, outcome);
  }

  async dragElement(locator, { x = 0, y = 0, isReleased = true }) {
    await locator.hover();
    const box = await locator.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
      steps: 10,
    });
    if (isReleased) await this.page.mouse.up();
  }
}
