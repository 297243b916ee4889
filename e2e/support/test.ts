import { test as base, expect } from "@playwright/test";
import { App } from "./app";

export const test = base.extend<{ app: App }>({
  app: async ({ page }, use) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await use(new App(page));
    expect(errors, "uncaught errors in the page").toEqual([]);
  },
});

export { expect };
