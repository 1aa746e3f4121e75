/** What a resident does in the app, for the browser tests and the pictures to string together. */
export function stepsIn(page) {
  const control = (role, name) =>
    page.getByRole(role, { name, exact: true }).and(page.locator(':not(aside *)'));
  const button = name => control('button', name);
  const tap = name => button(name).first().click();

  return {
    button,
    tap,
    openTab: name => control('tab', name).click(),
    choose: name => control('radio', name).click(),
    tick: name => control('checkbox', name).click(),
    flip: name => control('switch', name).click(),
    field: name => control('textbox', name),
    select: (name, label) => control('combobox', name).selectOption({ label }),
    confirm: name => page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    incidents: button(/^Incident at/),

    async onboard() {
      for (const name of ['Get started', 'I understand and accept', 'Continue']) {
        await tap(name);
      }
    },
  };
}
