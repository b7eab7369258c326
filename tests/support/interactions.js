import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses the first enabled element with this role and name, once there is one. */
export async function pressElement(role, name) {
  const [element] = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(element));
}

export function pressButton(name) {
  return pressElement("button", name);
}

export function openTab(name) {
  return pressElement("tab", name);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function setSwitch(name, isOn) {
  const element = await screen.findByLabelText(name);
  await act(async () => fireEvent(element, "valueChange", isOn));
}

export async function pickCountry(name, role = "radio") {
  await fillField("Search countries", name);
  await pressElement(role, name);
}
