export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Presses the last button with that name, which is a dialog's when one is open. `exact: false` matches a part of it. */
export function pressButton(page, name, { exact = true } = {}) {
  return page.getByRole('button', { name, exact }).last().click();
}

export const scrollToHeading = (page, name) => getHeading(page, name).evaluate((heading) => heading.scrollIntoView());
