import { runProbe } from './run-probe';

void runProbe(process.argv.slice(2)).then(({ exitCode, output }) => {
  console.log(JSON.stringify(output, null, 2));
  process.exitCode = exitCode;
});
