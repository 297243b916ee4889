import type { Language } from "@finder/core";
import { expect, type Locator, type Page } from "@playwright/test";
import type { Seed } from "../../packages/app/test/support/seed";
import { StandInGenerator } from "../../packages/app/test/support/stand-in-generator";
import { de } from "../../packages/app/translations/de";
import { en, type Messages } from "../../packages/app/translations/en";
import { es } from "../../packages/app/translations/es";
import { fr } from "../../packages/app/translations/fr";
import { it } from "../../packages/app/translations/it";
import { LANGUAGE_NAMES } from "../../packages/app/translations/language-names";
import { pt } from "../../packages/app/translations/pt";

export const TEXTS: Record<Language, Messages> = { es, en, fr, pt, de, it };

// How MMKV names its keys in localStorage.
const PREFIX = "finder\\";

/** Drives the app as a cook does: by the roles and names that a screen reader would find. */
export class App {
  readonly page: Page;
  /** The interface's texts in the language that it should be in. */
  text = en;

  constructor(page: Page) {
    this.page = page;
  }

  /** Opens the app on this stored data. A reload keeps what the app has stored since. */
  async open(stored: Seed = {}): Promise<void> {
    await this.page.goto("/health");
    const entries = Object.entries(stored).map(([key, value]) => [PREFIX + key, value]);
    await this.page.evaluate(
      `for (const item of ${JSON.stringify(entries)}) localStorage.setItem(...item)`,
    );
    const language: Language = JSON.parse(stored.preferences ?? "null")?.data.language ?? "en";
    this.text = TEXTS[language];
    await this.page.goto("/");
    await expect(this.title).toBeVisible();
  }

  /** Answers the app's calls to /generate from the stand-in. */
  async useStandIn(): Promise<StandInGenerator> {
    const standIn = new StandInGenerator();
    await this.page.route("**/generate", async (route) => {
      const headers = route.request().headers();
      const call = {
        installId: headers["x-install-id"] ?? "",
        requestId: headers["x-request-id"] ?? "",
        body: route.request().postDataJSON(),
        signal: new AbortController().signal,
      };
      await standIn.generate(call).then(
        (json) => route.fulfill({ json }),
        ({ code }) => route.fulfill({ status: 429, json: { error: code } }),
      );
    });
    return standIn;
  }

  get title(): Locator {
    return this.page.getByRole("heading", { level: 1 });
  }

  get cards(): Locator {
    return this.page.getByTestId("result-card").filter({ visible: true });
  }

  get rows(): Locator {
    return this.page.getByTestId("list-card").filter({ visible: true });
  }

  get dialog(): Locator {
    return this.page.getByRole("dialog");
  }

  get field(): Locator {
    return this.page.getByRole("textbox");
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** A row or chip by the start of its name, which goes on with its value. */
  control(label: string): Locator {
    return this.button(new RegExp(`^${label}`));
  }

  radio(name: string): Locator {
    return this.page.getByRole("radio", { name, exact: true });
  }

  shown(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async goTo(tab: keyof Messages["tabs"]): Promise<void> {
    await this.page.getByRole("tab", { name: this.text.tabs[tab] }).click();
    await expect(this.title).toHaveText(
      tab === "cook" ? this.text.cook.title : this.text.tabs[tab],
    );
  }

  async back(): Promise<void> {
    await this.button(this.text.common.back).click();
  }

  async add(...ingredients: string[]): Promise<void> {
    for (const ingredient of ingredients) {
      await this.field.fill(ingredient);
      await this.field.press("Enter");
    }
  }

  async generate(): Promise<void> {
    await this.button(this.text.cook.generate).click();
  }

  async searchDish(name: string): Promise<void> {
    await this.radio(this.text.cook.modes.dish).click();
    await this.field.fill(name);
    await this.generate();
  }

  /** Opens a result or a list row, by the button that fills it. */
  async openCard(card: Locator): Promise<void> {
    await card.getByRole("button").first().click();
  }

  /** Opens a sheet and waits for its slide to end. */
  async openSheet(label: string): Promise<void> {
    await this.control(label).click();
    await expect(this.button(this.text.common.done)).toBeInViewport();
    await this.button(this.text.common.done).click({ trial: true });
  }

  async closeSheet(): Promise<void> {
    await this.button(this.text.common.done).click();
    await expect(this.dialog).toBeHidden();
  }

  async pick(label: string, option: string): Promise<void> {
    await this.openSheet(label);
    await this.radio(option).click();
    await expect(this.dialog).toBeHidden();
  }

  async switchLanguage(language: Language): Promise<void> {
    await this.pick(this.text.place.language, LANGUAGE_NAMES[language]);
    this.text = TEXTS[language];
  }

  async switchCountry(query: string, name: string): Promise<void> {
    await this.openSheet(this.text.place.country);
    await this.dialog.getByRole("textbox").fill(query);
    await this.radio(name).click();
    await expect(this.dialog).toBeHidden();
  }

  async swipeAway(row: Locator): Promise<void> {
    await row.hover();
    const box = await row.boundingBox();
    if (!box) throw new Error("The row is not on screen");
    const y = box.y + box.height / 3;
    await this.page.mouse.move(box.x + box.width - 80, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + 30, y, { steps: 12 });
    await this.page.mouse.up();
  }

  /** The stored records whose keys start with this. */
  async stored(start = ""): Promise<unknown[]> {
    const { origins } = await this.page.context().storageState();
    return origins
      .flatMap(({ localStorage }) => localStorage)
      .filter(({ name }) => name.startsWith(PREFIX + start))
      .map(({ value }) => JSON.parse(value).data);
  }
}
