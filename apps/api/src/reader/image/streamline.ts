import { onnx } from 'onnx-proto';

type Step = onnx.INodeProto;
type Constants = Map<string | undefined, onnx.ITensorProto | null | undefined>;

/**
 * The published models spell out two common layers as runs of plain arithmetic, each a pass over
 * the whole picture. This puts in the standard layers, which give the same numbers and which
 * onnxruntime can fuse with their neighbours. The weights are not touched.
 */
export function streamline(file: Uint8Array): Uint8Array {
  const model = onnx.ModelProto.decode(file);
  const all = model.graph?.node ?? [];
  const constantSteps = all.filter((step) => step.opType === 'Constant');
  const constants: Constants = new Map(
    constantSteps.map((step) => [step.output?.[0], step.attribute?.[0]?.t]),
  );

  const steps: Step[] = [];
  for (const step of all.filter((step) => step.opType !== 'Constant')) {
    steps.push(step);
    if (endsWith(steps, ['Add', 'Clip', 'Mul', 'Div'])) {
      steps.push(...asHardSwish(steps.splice(-4)));
    } else if (endsWith(steps, ['Mul', 'Add']) && constants.has(steps.at(-2)?.input?.[0])) {
      const convolution = steps.findLast(({ opType }) => opType === 'Conv');
      const channels = Number(constants.get(convolution?.input?.[1])?.dims?.[0]);
      steps.push(...asBatchNormalisation(steps.splice(-2), channels, constants));
    }
  }
  const graph = { ...model.graph, node: [...constantSteps, ...steps] };
  return onnx.ModelProto.encode({ ...model, graph }).finish();
}

function endsWith(steps: Step[], types: string[]): boolean {
  return types.every((type, index) => steps.at(index - types.length)?.opType === type);
}

/** x * clip(x + 3, 0, 6) / 6 */
function asHardSwish([add, , , divide]: Step[]): Step[] {
  const [x = ''] = add?.input ?? [];
  const slope = { name: 'alpha', type: onnx.AttributeProto.AttributeType.FLOAT, f: 1 / 6 };
  return [
    { opType: 'HardSigmoid', input: [x], output: [`${x}.gate`], attribute: [slope] },
    { opType: 'Mul', input: [x, `${x}.gate`], output: divide?.output },
  ];
}

/** scale * x + shift, with one scale and one shift for all the channels */
function asBatchNormalisation([multiply, add]: Step[], channels: number, constants: Constants) {
  const [scale, x = ''] = multiply?.input ?? [];
  const [, shift] = add?.input ?? [];
  const numberIn = (name?: string) => Buffer.from(constants.get(name)?.rawData ?? []).readFloatLE();
  const settings = { scale: numberIn(scale), shift: numberIn(shift), mean: 0, variance: 1 };
  const inputs = Object.entries(settings).map(([name, value]) =>
    constantStep(`${x}.${name}`, new Array<number>(channels).fill(value)),
  );
  const normalisation: Step = {
    opType: 'BatchNormalization',
    input: [x, ...inputs.flatMap((input) => input.output ?? [])],
    output: add?.output,
    attribute: [{ name: 'epsilon', type: onnx.AttributeProto.AttributeType.FLOAT, f: 0 }],
  };
  return [...inputs, normalisation];
}

function constantStep(name: string, floatData: number[]): Step {
  const t = { dataType: onnx.TensorProto.DataType.FLOAT, dims: [floatData.length], floatData };
  const attribute = [{ name: 'value', type: onnx.AttributeProto.AttributeType.TENSOR, t }];
  return { opType: 'Constant', output: [name], attribute };
}
