import { InferenceSession } from "onnxruntime-react-native";

import "../../__tests__/mockNativeModules";
import { createNativePixelService } from "../pixelService";

jest.mock("../../../../assets/models/frequency.onnx", () => "frequency", { virtual: true });
jest.mock("../../../../assets/models/patterns.onnx", () => "patterns", { virtual: true });
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}.onnx` }) }),
  },
}));
jest.mock("onnxruntime-react-native", () => ({
  Tensor: jest.requireActual("onnxruntime-common").Tensor,
  InferenceSession: { create: jest.fn(async () => ({ run: mockRunIdentityModel })) },
}));

/** Reads from the start of the input's backing buffer, as the native binding does. */
async function mockRunIdentityModel({ input }) {
  return { output: { data: new Float32Array(input.data.buffer, 0, input.size), dims: input.dims } };
}

const INPUTS = { input: { data: new Float32Array([1, 2]), dimensions: [1, 2] } };

function createRunModel(service = createNativePixelService()) {
  return service.createPixelPlatform("file:///mock/inputs/input").runModel;
}

test("loads no model before the first run", () => {
  createRunModel();

  expect(InferenceSession.create).not.toHaveBeenCalled();
});

test("loads a model once for all files", async () => {
  const service = createNativePixelService();

  await createRunModel(service)("patterns", INPUTS);
  await createRunModel(service)("patterns", INPUTS);

  expect(InferenceSession.create.mock.calls).toEqual([["file:///patterns.onnx"]]);
});

test("loads a model again after a failure", async () => {
  const runModel = createRunModel();
  InferenceSession.create.mockRejectedValueOnce("std::bad_alloc");

  await expect(runModel("patterns", INPUTS)).rejects.toBe("std::bad_alloc");

  await expect(runModel("patterns", INPUTS)).resolves.toEqual({ output: INPUTS.input });
});

test("passes the values of a view that starts inside its buffer", async () => {
  const data = new Float32Array([1, 2, 3]).subarray(1);

  const { output } = await createRunModel()("frequency", { input: { data, dimensions: [2] } });

  expect([...output.data]).toEqual([2, 3]);
});
