import { once } from 'node:events';
import { createServer } from 'node:http';
import { it, onTestFinished } from 'vitest';

import { createHttpApiClient } from '../../frontend/src/services/httpApiClient';
import { expectRefusal } from '../support/expectRefusal';
import { createSubmissionRequest } from '../support/scenarios';

async function connectToStub(handleRequest, timeoutMs?) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createHttpApiClient(`http://127.0.0.1:${server.address().port}`, timeoutMs);
}

it.each([200, 201, 401, 403, 404, 409, 502])(
  "reports a web filter's page with status %i as UNEXPECTED_RESPONSE",
  async status => {
    const api = await connectToStub((_request, response) =>
      response.writeHead(status).end('<h1>Blocked</h1>')
    );

    await expectRefusal(
      api.submitTest('token', 'id', createSubmissionRequest()),
      'UNEXPECTED_RESPONSE'
    );
    await expectRefusal(api.deleteAccount('token'), 'UNEXPECTED_RESPONSE');
  }
);

it('reports a dropped connection', async () => {
  const api = await connectToStub(request => request.socket.destroy());

  await expectRefusal(api.getTestByCode('K7M4QX'), 'NO_CONNECTION');
});

it('reports a timeout', async () => {
  const api = await connectToStub(() => {}, 50);

  await expectRefusal(api.getTestByCode('K7M4QX'), 'TIMEOUT');
});
