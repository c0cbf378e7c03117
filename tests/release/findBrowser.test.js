import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chromium } from '@playwright/test';
import { Launcher } from 'chrome-launcher';
import { ChromePathNotSetError, UnsupportedPlatformError } from 'chrome-launcher/dist/utils.js';
import { installedBrowser } from '../../scripts/findBrowser.js';

function machine({ mock }, { searchError, playwrightCopy }) {
  mock.method(Launcher, 'getFirstInstallation', () => {
    throw searchError;
  });
  mock.method(chromium, 'executablePath', () => playwrightCopy);
}

test('a machine without a browser is reported as such, so that one gets installed', (context) => {
  machine(context, { searchError: new ChromePathNotSetError(), playwrightCopy: '/nowhere/chrome' });
  assert.equal(installedBrowser(), undefined);
});

test('Playwright’s copy is used where the system has no browser', (context) => {
  machine(context, { searchError: new ChromePathNotSetError(), playwrightCopy: process.execPath });
  assert.equal(installedBrowser(), process.execPath);
});

test('another failure of the search is not hidden', (context) => {
  machine(context, { searchError: new UnsupportedPlatformError(), playwrightCopy: process.execPath });
  assert.throws(installedBrowser, UnsupportedPlatformError);
});
