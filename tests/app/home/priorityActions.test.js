import { screen } from "@testing-library/react-native";
import { pressButton, pressElement } from "../../support/interactions";
import { createAdvisedMember } from "../../support/testAdvisor";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

beforeEach(async () => {
  const { member, advisor } = await createAdvisedMember(app.backend);
  for (const title of ["Form A", "Form B", "Form C", "Form D"]) await advisor.assignTask(title);
  await app.launchAs(member);
});

async function finishFirstTask() {
  await pressElement("checkbox", /Form A/);
  await screen.findByText("3 issues");
}

test("four actions collapse to two", () => {
  expect(screen.getAllByRole("checkbox")).toHaveLength(2);
});

test("Show all lists every action", async () => {
  await pressButton("Show all 4");
  expect(screen.getAllByRole("checkbox")).toHaveLength(4);
});

test("a ticked task stays in the collapsed list", async () => {
  await finishFirstTask();
  expect(screen.getByRole("checkbox", { name: /Form A/ })).toBeChecked();
});

test("open tasks precede a done one after a relaunch", async () => {
  await finishFirstTask();
  await app.relaunchApp();
  expect(screen.getAllByRole("checkbox", { checked: false })).toHaveLength(2);
});
