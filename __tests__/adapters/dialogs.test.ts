import { Alert } from "react-native";

import { dialogs } from "@/adapters/dialogs";

function ask() {
  const alert = jest.spyOn(Alert, "alert").mockReturnValue();
  const answer = dialogs.ask({
    title: "Delete this customer?",
    message: "Two campaigns belong to it.",
    choices: [
      { answer: "keep", label: "Keep campaigns" },
      { answer: "delete", label: "Delete all", destructive: true },
    ],
    cancelLabel: "Cancel",
  });
  const [title, message, buttons, options] = alert.mock.lastCall;
  const button = (label) => buttons.find(({ text }) => text === label);
  return { answer, title, message, buttons, button, options };
}

it("shows the question", () => {
  expect(ask()).toMatchObject({
    title: "Delete this customer?",
    message: "Two campaigns belong to it.",
  });
});

it("puts Cancel first, where Android sets it apart from the choices", () => {
  expect(ask().buttons[0]).toMatchObject({ text: "Cancel", style: "cancel" });
});

it("marks a destructive choice", () => {
  expect(ask().button("Delete all").style).toBe("destructive");
});

it("answers with the choice that was pressed", async () => {
  const { answer, button } = ask();

  button("Keep campaigns").onPress();

  expect(await answer).toBe("keep");
});

it("answers null to Cancel", async () => {
  const { answer, button } = ask();

  button("Cancel").onPress();

  expect(await answer).toBeNull();
});

it("answers null when the alert is dismissed without a button", async () => {
  const { answer, options } = ask();

  options.onDismiss();

  expect(await answer).toBeNull();
});
