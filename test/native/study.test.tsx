/** @jest-environment <rootDir>/test/native/support/skia-environment.cjs */
import { formatTestAppPath } from "@taptrail/core/recording/test-link";
import { fireEvent, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { AppState } from "react-native";
import { buildQuestion, buildTask } from "../support/test-steps";
import { renderApp } from "./support/render-app";
import { advanceTime, createStudyServer, LINK, pressButton } from "./support/study";

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
});

async function openStudy() {
  const study = await createStudyServer(({ home, paid }) => [
    buildTask(home, [paid], { asksEase: true }),
    buildQuestion("multiple"),
  ]);
  await renderApp(study.server, { url: formatTestAppPath({ ...LINK, participant: "P7" }) });
  return study;
}

test("a participant gives up a task and answers the questions", async () => {
  const { received } = await openStudy();
  for (const name of [
    "Start",
    "Continue without voice",
    "Start task",
    "Task",
    "I'm stuck",
    "Give up",
  ])
    await pressButton(name);
  fireEvent.changeText(screen.getByLabelText("What you expected or looked for"), "A basket");
  await pressButton("Continue");
  fireEvent.press(screen.getByRole("radio", { name: "2" }));
  await pressButton("Continue");
  for (const name of ["Weekly", "Never"]) fireEvent.press(screen.getByRole("checkbox", { name }));
  await pressButton("Continue");
  await screen.findByText("Thanks");

  expect(received).toMatchObject({
    starts: [{ testerLabel: "P7" }],
    answers: [
      { kind: "give-up", text: "A basket" },
      { kind: "ease", rating: 2 },
      { kind: "question", choiceIndexes: [0, 2] },
    ],
  });
});

test("every screen is downloaded during the intro", async () => {
  const downloadFile = jest.spyOn(File, "downloadFileAsync");
  const { prototype } = await openStudy();
  await screen.findByText("Checkout");
  await advanceTime(100);

  expect(downloadFile.mock.calls.map(([url]) => url)).toEqual(
    prototype.screens.map(({ imageKey }) => expect.stringContaining(`${imageKey}/tile-0`)),
  );
});
