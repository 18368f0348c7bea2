import { expect } from '@playwright/test';

export const UNKNOWN_CODE = 'P3W8N6HZCA';

/** Opens Leads and waits for the demo's leads, so that the phone can then go offline. */
export async function openLeads(phone) {
  await phone.openScreen('Leads');
  await expect(phone.getText('Dr Priya Nair')).toBeVisible();
}

/** From Leads, scans the QR code `text` and types `note` in the sheet. */
export async function scanWithNote(phone, text, note) {
  await phone.pressButton('Scan');
  await phone.scanCode(text);
  await phone.getField('Note').fill(note);
}
