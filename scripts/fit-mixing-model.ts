// Prints the values for FITTED_PARAMETERS in src/domain/mixing/spectral/parameters.ts.
import { getDataDirectory, readMeasuredMixes } from '../benchmark/accuracy/datasets';
import { fitParameters } from '../benchmark/accuracy/fit-parameters';

const parameters = fitParameters(readMeasuredMixes(getDataDirectory('fit:model')));
for (const [name, value] of Object.entries(parameters)) {
  console.log(`${name}: ${Number(value.toPrecision(3))},`);
}
