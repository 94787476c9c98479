/** Screens below the top of the stack stay in the DOM, so only visible matches count. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name }).filter({ visible: true }).last();
}

/** `name` is a RegExp, or a substring of the control's accessible name. An exact match wins. */
export async function press(page, name, role = 'button') {
  const control = getControl(page, name, role);
  await control.waitFor();
  const exactMatches = page.getByRole(role, { name, exact: true }).filter({ visible: true });
  await ((await exactMatches.count()) > 0 ? exactMatches.last() : control).click();
}

export function fillField(page, label, text) {
  return page
    .getByLabel(label)
    .and(page.locator('input:visible, textarea:visible'))
    .first()
    .fill(text);
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
