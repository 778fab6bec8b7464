import { setImmediate as flushPromises } from "node:timers/promises";

import * as Audio from "expo-audio";
import * as ExpoSpeech from "expo-speech";
import { Platform } from "react-native";

import { createNativeSpeech } from "./speech";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe("createNativeSpeech", () => {
  it("activates the iOS audio session only for the length of an utterance", async () => {
    createNativeSpeech().speakText("Turn left.");
    await flushPromises();

    ExpoSpeech.speak.mock.calls[0][1].onDone();
    await flushPromises();

    const expectedCalls = Platform.OS === "ios" ? [[true], [false]] : [];
    expect(Audio.setIsAudioActiveAsync.mock.calls).toEqual(expectedCalls);
  });

  it("skips an utterance that was stopped before it began", async () => {
    const speech = createNativeSpeech();

    speech.speakText("In 100 metres, turn left.");
    speech.stopSpeaking();
    speech.speakText("Turn left.");
    await flushPromises();

    expect(ExpoSpeech.speak.mock.calls.map(([text]) => text)).toEqual(["Turn left."]);
  });

  it("speaks when the audio session is refused", async () => {
    Audio.setAudioModeAsync.mockRejectedValueOnce(new Error("Session is busy"));

    createNativeSpeech().speakText("Turn left.");
    await flushPromises();

    expect(ExpoSpeech.speak).toHaveBeenCalledTimes(1);
  });
});
