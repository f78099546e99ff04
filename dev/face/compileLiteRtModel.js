import { loadAndCompile, Tensor } from '@litertjs/core';

/** Compiles a model from its URL or bytes, in the form that `createFaceEngine` takes. */
export async function compileLiteRtModel(source) {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const [{ shape }] = model.getInputDetails();

  async function run(input) {
    // LiteRT accepts only a Float32Array of its own realm, and Jest runs tests in another.
    const inputTensor = new Tensor(new Float32Array(input.buffer), shape);
    const outputTensors = await model.run([inputTensor]);
    const outputs = outputTensors.map((tensor) => tensor.toTypedArray().slice());
    [inputTensor, ...outputTensors].forEach((tensor) => tensor.delete());
    return outputs;
  }

  return { run };
}
