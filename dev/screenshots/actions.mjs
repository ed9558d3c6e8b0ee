export function press(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function type(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}
