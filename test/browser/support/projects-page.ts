import type { TestMember } from "../../support/accounts";
import { expect, test as base } from "./fixtures";

/** Adds the `projectsPage` fixture. */
export const test = base.extend({
  async projectsPage({ page, press }, use) {
    const main = page.getByRole("main");
    const dialog = page.getByRole("dialog");

    async function runMenuCommand(itemName: string, commandLabel: string) {
      await press(main.getByRole("button", { name: `Actions for ${itemName}`, exact: true }));
      await press(page.getByRole("menuitem", { name: commandLabel }));
    }

    async function submitName(name: string) {
      await dialog.getByRole("textbox", { name: "Name" }).fill(name);
      await page.keyboard.press("Enter");
    }

    await use({
      runMenuCommand,
      submitName,
      /** A project's card, a folder's row, or another button outside the sidebar. */
      getButton: (name: string) => main.getByRole("button", { name, exact: true }),
      pressDialogButton: (name: string) => press(dialog.getByRole("button", { name, exact: true })),
      async open({ serverUrl, orgId }: TestMember) {
        await page.goto(`${serverUrl}/org/${orgId}`);
        await expect(main.getByLabel(/^Search/)).toBeVisible();
      },
      async renameItem(itemName: string, newName: string) {
        await runMenuCommand(itemName, "Rename");
        await submitName(newName);
      },
    });
  },
});
