import axe from 'axe-core';

/** `scope` is a page, a frame or a locator. A string `name` must match whole. */
export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function pressTab(scope, name) {
  return scope.getByRole('tab', { name, exact: true }).click();
}

export function fillField(scope, name, text) {
  return scope.getByRole('textbox', { name, exact: true }).fill(text);
}

export function waitForText(scope, text) {
  return scope.getByText(text).last().waitFor();
}

/** Answers the file dialog that `openDialog` causes. */
export async function choosePhoto(page, buffer, openDialog) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openDialog()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function listAccessibilityViolations(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  return violations.map(({ id, nodes }) => ({
    id,
    elements: nodes.map(({ html }) => html.slice(0, 200)),
  }));
}
