import type { Exchange } from './network';
import { isAttemptRequest, type Simulation } from './simulation';

const FAULT_PERCENT = 25;
const PORTAL_PAGE = '<html>Accept the Wi-Fi terms</html>';

type NetworkFault = (simulation: Simulation, exchange: Exchange) => void | Promise<void>;

function createErrorBody(code: string, retryAfterSec?: number): string {
  return JSON.stringify({ code, message: code, retryAfterSec });
}

const SUBSTITUTE_RESPONSES = [
  { name: 'portal page with status 200', status: 200, body: PORTAL_PAGE },
  { name: 'portal page with status 403', status: 403, body: PORTAL_PAGE },
  { name: 'status 429', status: 429, body: createErrorBody('rate_limited', 30) },
  { name: 'status 500', status: 500, body: createErrorBody('internal_error') },
  { name: 'status 502', status: 502, body: '<html>Bad Gateway</html>' },
  { name: 'status 503', status: 503, body: createErrorBody('service_unavailable') },
];

const dropMessage: NetworkFault = (simulation, exchange) => {
  simulation.exchanges.delete(exchange);
  exchange.fail();
  simulation.countEvent(exchange.response ? 'response dropped' : 'request dropped');
};

const substituteResponse: NetworkFault = (simulation, exchange) => {
  const response = simulation.random.pickItem(SUBSTITUTE_RESPONSES);
  simulation.exchanges.delete(exchange);
  exchange.respond(response);
  simulation.countEvent(response.name);
};

/** The server handles both copies, and the app gets whichever response arrives first. */
const repeatRequest: NetworkFault = (simulation, exchange) => {
  simulation.exchanges.add({ ...exchange, response: undefined });
  simulation.countEvent('request and response repeated');
};

/** The app sees a failure, while a request stays in flight and can arrive after its retry. */
const interruptMessage: NetworkFault = (simulation, { response, respond, fail }) => {
  if (response) respond({ ...response, body: response.body.slice(0, -1) });
  else fail();
  simulation.countEvent(response ? 'response truncated' : 'request delayed past its timeout');
};

/** A fault's weight is its number of entries. */
const NETWORK_FAULTS = [
  dropMessage,
  substituteResponse,
  substituteResponse,
  repeatRequest,
  interruptMessage,
];

/** Picks any message in flight, and delivers it or applies a fault to it. */
export async function runNetworkStep(simulation: Simulation): Promise<void> {
  const { random } = simulation;
  const exchanges = [...simulation.exchanges];
  if (exchanges.length === 0) return random.pickItem(simulation.devices).app.clock.fireTimers();

  const exchange = random.pickItem(exchanges);
  if (random.nextInteger(1, 100) <= FAULT_PERCENT) {
    return random.pickItem(NETWORK_FAULTS)(simulation, exchange);
  }
  if (exchange !== exchanges[0]) simulation.countEvent('message reordered');
  const isParallel = isAttemptRequest(exchange) && random.pickItem([true, false]);
  const batch = isParallel ? exchanges.filter(isAttemptRequest) : [exchange];
  if (batch.length > 1) simulation.countEvent('attempts handled in parallel');
  await Promise.all(batch.map((item) => simulation.deliverMessage(item)));
}
