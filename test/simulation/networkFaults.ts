const throwNetworkError = () => {
  throw new Error('The server is unreachable.');
};

const deliverRequest = ({ world }, request) => world.handleRequest(request);

const dropRequest = async () => throwNetworkError();

const dropResponse = ({ world }, request) => world.handleRequest(request).then(throwNetworkError);

const repeatRequest = async ({ world }, request) => {
  await world.handleRequest(request);
  return world.handleRequest(request);
};

/** The device times out, and the request reaches the server after later ones. */
const delayRequest = async ({ delayedRequests }, request) => {
  delayedRequests.push(request);
  return throwNetworkError();
};

const editWhileInFlight = async ({ world, device, runUserAction }, request) => {
  const response = await world.handleRequest(request);
  await runUserAction(device);
  return response;
};

/** A 401, after which the same user signs in again. */
export const expireSession = async ({ device }) => {
  device.engine.close();
  await device.engine.repository.clearSyncedData().finally(device.relaunch);
  return throwNetworkError();
};

/** A behaviour is listed once for each unit of its weight. */
export const NETWORK_BEHAVIOURS = [
  ...Array(7).fill(deliverRequest),
  dropRequest,
  dropResponse,
  dropResponse,
  repeatRequest,
  delayRequest,
  editWhileInFlight,
  editWhileInFlight
];
