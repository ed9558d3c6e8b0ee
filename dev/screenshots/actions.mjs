export function press(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function type(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Presses a command of the top bar, which may keep it in a menu. */
export async function pressInBar(page, name) {
  await page.getByRole('button', { name: 'Saved', exact: true }).waitFor();
  const isInView = await page.getByRole('button', { name, exact: true }).isVisible();
  if (!isInView) await press(page, /^(More|Share)$/);
  await press(page, name);
}
