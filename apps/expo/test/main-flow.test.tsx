import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Share } from "react-native";
import { testServices } from "../../../packages/app/test/support/launch";
import { MemoryStorage } from "../../../packages/app/test/support/memory-storage";
import { seed } from "../../../packages/app/test/support/seed";

let mockServices: ReturnType<typeof testServices>;
jest.mock("../../../packages/app/platform/device-services", () => ({
  deviceServices: () => mockServices,
}));

async function open(stored = {}): Promise<void> {
  mockServices = testServices(new MemoryStorage(stored));
  renderRouter("./app");
  await screen.findAllByRole("heading");
}

async function press(name: string | RegExp, role = "button"): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

it("runs without what Hermes lacks", () => {
  expect([Intl.DisplayNames, Intl.ListFormat, Intl.Segmenter, [].toSorted]).toEqual(
    Array(4).fill(undefined),
  );
});

it("goes from first launch to a saved, scaled and shared recipe", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await open();
  await press("Deutsch", "radio");
  await press(/^Land/);
  fireEvent.changeText(screen.getByLabelText("Land suchen"), "oster");
  await press(/Österreich/, "radio");
  await press("Weiter");

  fireEvent.changeText(await screen.findByLabelText("Was hast du zu Hause?"), "Reis, Zwiebeln");
  await press("Hinzufügen");
  await press(/^Maximale Zeit/);
  await press("30 Min.", "radio");
  await press("Rezepte erstellen");
  expect(await screen.findByText("2 Zutaten · 2 Personen · ≤30 Min.")).toBeVisible();
  expect(await screen.findByText("Du hast alles da")).toBeVisible();
  expect(mockServices.generator.calls[0].body).toMatchObject({ language: "de", country: "AT" });

  await press(/Du hast alles da/);
  await press("Weniger Portionen");
  expect(screen.getByText("150 g Reis")).toBeVisible();
  await press("Zwiebelreis als Favorit speichern");
  await press("Teilen");
  expect(share.mock.calls[0][0].message).toContain("- 150 g Reis");

  await press("Zurück");
  await press("Zurück");
  await press("Favoriten", "tab");
  expect(await screen.findByText("Zwiebelreis")).toBeVisible();
  await press("Verlauf", "tab");
  expect(await screen.findByText("2 Rezepte")).toBeVisible();
});

it("offers Retry after two malformed answers", async () => {
  await open(seed());
  mockServices.generator.answerMalformedTwice();
  fireEvent.changeText(screen.getByLabelText("What do you have at home?"), "rice");
  await press("Generate");
  expect(await screen.findByText("No usable recipe came back")).toBeVisible();
  await press("Retry");
  expect(await screen.findByText("Rice with onion")).toBeVisible();
});

it("deletes a favorite and brings it back", async () => {
  await open(seed({ favorites: 1 }));
  await press("Favorites", "tab");
  await press("Remove Rice with onion from favorites");
  expect(screen.getByText("No favorites yet")).toBeVisible();
  await press("Undo");
  expect(screen.getByText("Rice with onion")).toBeVisible();
});

it("returns to onboarding when all data is deleted", async () => {
  await open(seed({ requests: 1, favorites: 1 }));
  await press("Settings", "tab");
  await press("Delete all data");
  await press("Delete");
  expect(await screen.findByText("Cook with what you have")).toBeVisible();
  expect(mockServices.storage.table("recipe")).toEqual([]);
});

it("shows a way back from a screen that throws", async () => {
  await open(seed({ requests: 1 }));
  const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
  const broken = jest
    .spyOn(require("../../../packages/app/translations/describe"), "describeDate")
    .mockImplementation(() => {
      throw new Error("A bug in History");
    });
  await press("History", "tab");
  expect(await screen.findByText("Something went wrong")).toBeVisible();
  broken.mockRestore();
  quiet.mockRestore();
  await press("Find a recipe");
  expect(await screen.findByText("What shall we cook?")).toBeVisible();
});
