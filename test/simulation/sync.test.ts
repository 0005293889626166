import { runSimulation } from './runSimulation';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 200);
const seeds = Array.from({ length: RUN_COUNT }, (_, index) => FIRST_SEED + index);

it.each(seeds)('three devices converge with no text lost and no deletion undone (seed %i)', runSimulation);
